import {View} from 'react-native';
import {TextCaption, TextLabel} from 'common/Text/Text';
import {PLOT_HEIGHT} from './geometry';
import useStyles from './styles';

// A higher tooltip would cover the legend.
const MIN_ANCHOR_Y = 44;

const TEXT_PROPS = {
  color: 'onInverseSurface',
  align: 'center',
  maxFontSizeMultiplier: 1.5,
};

/** Sits above `y`, and spans `xFraction` (0 to 1) of the plot's width. */
const Tooltip = ({title, message, xFraction, y}) => {
  const styles = useStyles();
  const bottom = PLOT_HEIGHT - Math.max(y, MIN_ANCHOR_Y);

  // The two spacers keep the tooltip inside the card without measuring it.
  return (
    <View aria-hidden style={styles.tooltipArea}>
      <View
        style={[styles.tooltipPointer, {bottom, left: `${xFraction * 100}%`}]}
      />
      <View style={[styles.tooltipRow, {bottom}]}>
        <View style={{flexGrow: xFraction}} />
        <View style={styles.tooltip}>
          <TextCaption {...TEXT_PROPS} style={styles.axisLabel}>
            {title}
          </TextCaption>
          <TextLabel {...TEXT_PROPS}>{message}</TextLabel>
        </View>
        <View style={{flexGrow: 1 - xFraction}} />
      </View>
    </View>
  );
};

export default Tooltip;
