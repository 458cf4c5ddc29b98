import {Pressable, View} from 'react-native';
import {TextCaption} from 'common/Text/Text';
import useOpenUrl from 'hooks/useOpenUrl';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import styles from './styles';

const DOCUMENT_NAMES = ['terms', 'privacy'];

const LegalLinks = () => {
  const {legalUrls} = useServices();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.links}>
      {DOCUMENT_NAMES.map(name => (
        <Pressable
          key={name}
          role="link"
          onPress={() => openUrl(legalUrls[name])}
          style={({pressed}) => [styles.link, pressed && styles.pressed]}>
          <TextCaption style={styles.text}>{strings.common[name]}</TextCaption>
        </Pressable>
      ))}
    </View>
  );
};

export default LegalLinks;
