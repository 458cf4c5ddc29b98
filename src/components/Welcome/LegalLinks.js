import {Pressable, View} from 'react-native';
import {TextCaption} from 'common/Text/Text';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import styles from './styles';

const DOCUMENT_NAMES = ['terms', 'privacy'];

const LegalLinks = () => {
  const {legalUrls, linking} = useServices();
  const [openUrl] = useAsyncAction(linking.openUrl);

  return (
    <View style={styles.legalLinks}>
      {DOCUMENT_NAMES.map(name => (
        <Pressable
          key={name}
          role="link"
          onPress={() => openUrl(legalUrls[name])}
          style={({pressed}) => [styles.legalLink, pressed && styles.pressed]}>
          <TextCaption style={styles.legalText}>
            {strings.auth[name]}
          </TextCaption>
        </Pressable>
      ))}
    </View>
  );
};

export default LegalLinks;
