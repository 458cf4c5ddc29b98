import {memo} from 'react';
import {View} from 'react-native';
import Drawing from './Drawing';
import LyingFox from './LyingFox';
import BookStack from './parts/BookStack';
import SittingFox from './SittingFox';
import SleepMarks from './SleepMarks';
import {STAGES} from './stages';
import styles from './styles';

/**
 * The companion at `stage` (0 to 5), in a square of `size` points. `mood` is
 * 'still', 'idle', 'happy' or 'sleeping'. Decorative without `aria-label`.
 */
const Fox = ({
  stage,
  mood = 'idle',
  size = 160,
  'aria-label': label,
  style,
}) => {
  const appearance = STAGES[stage];
  const Figure = appearance.isLying ? LyingFox : SittingFox;

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-hidden={!label}
      aria-label={label}
      style={[styles.fox, {width: size, height: size}, style]}>
      {appearance.books ? (
        <Drawing>
          <BookStack books={appearance.books} />
        </Drawing>
      ) : null}
      <Figure appearance={appearance} mood={mood} />
      {mood === 'sleeping' ? (
        <SleepMarks placement={appearance.sleepMarks ?? appearance.head} />
      ) : null}
    </View>
  );
};

export default memo(Fox);
