import {useWindowDimensions, View} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import {TextHeading} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

// `right` wraps to a second row before the title gets narrower than this.
const MIN_TITLE_WIDTH = 96;
const MAX_TITLE_SCALE = 1.5;

const Header = ({title, onBack, onClose, right, children, style}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const titleScale = Math.min(fontScale, MAX_TITLE_SCALE);

  return (
    <View style={[styles.header, style]}>
      {onBack ? (
        <IconButton
          icon="chevron-left"
          aria-label={strings.common.back}
          onPress={() => onBack()}
        />
      ) : null}
      {onClose ? (
        <IconButton
          icon="close"
          aria-label={strings.common.close}
          onPress={() => onClose()}
        />
      ) : null}
      <View style={[styles.title, {flexBasis: MIN_TITLE_WIDTH * titleScale}]}>
        {title ? (
          <TextHeading
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </TextHeading>
        ) : null}
        {children}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
};

export default Header;
