import {View} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import {TextHeading} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

const SheetHeader = ({title, onClose}) => {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <TextHeading
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}>
        {title}
      </TextHeading>
      <IconButton
        icon="close"
        aria-label={strings.common.close}
        onPress={onClose}
      />
    </View>
  );
};

export default SheetHeader;
