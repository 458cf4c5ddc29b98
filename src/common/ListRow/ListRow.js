import {Pressable, useWindowDimensions, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import IconTile from 'common/IconTile/IconTile';
import {TextBody, TextBodyMedium, TextCaption} from 'common/Text/Text';
import useStyles from './styles';

// `value` wraps to a second line before the title gets narrower than this.
const MIN_TEXT_WIDTH = 96;

const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  tone = 'positive',
  left,
  right,
  onPress,
  hasChevron = Boolean(onPress) && !right,
  numberOfLines,
  disabled = false,
  style,
  ...props
}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const titleColor = tone === 'danger' ? 'danger' : 'text';

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.body}>
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <TextBodyMedium
            color={disabled ? 'textMuted' : titleColor}
            numberOfLines={numberOfLines}>
            {title}
          </TextBodyMedium>
          {subtitle ? (
            <TextCaption numberOfLines={numberOfLines}>{subtitle}</TextCaption>
          ) : null}
        </View>
        {value ? (
          <TextBody color="textMuted" style={styles.value}>
            {value}
          </TextBody>
        ) : null}
      </View>
      {right}
      {hasChevron ? (
        <Icon
          name="chevron-right"
          size={22}
          color="textMuted"
          style={styles.chevron}
        />
      ) : null}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      {...props}
      style={({pressed}) => [styles.row, style, pressed && styles.pressed]}>
      {content}
    </Pressable>
  ) : (
    <View {...props} style={[styles.row, style]}>
      {content}
    </View>
  );
};

export default ListRow;
