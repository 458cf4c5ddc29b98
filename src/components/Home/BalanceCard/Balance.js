import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Entrance from 'common/Entrance/Entrance';
import {MAX_BALANCE_FONT_SCALE, TextBalance} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {spacing} from 'theme/metrics';
import {typography} from 'theme/typography';
import LockPill from './LockPill';
import useCountUp from './useCountUp';

// The mean advance of a balance's characters, relative to fontSize.
const CHARACTER_WIDTH_RATIO = 0.6;
// The screen's margin and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.xl;

const getFittingFontSize = (text, {width, fontScale}) => {
  const relativeTextWidth =
    text.length *
    CHARACTER_WIDTH_RATIO *
    Math.min(fontScale, MAX_BALANCE_FONT_SCALE);
  return Math.min(
    typography.balance.fontSize,
    (width - HORIZONTAL_INSET) / relativeTextWidth,
  );
};

/** The lock state and the balance. Counts up the last `earnedSeconds` on mount. */
const Balance = ({lockState, earnedSeconds}) => {
  const windowDimensions = useWindowDimensions();
  const balanceSeconds = useSelector(selectBalanceSeconds);
  const previousSeconds = Math.max(0, balanceSeconds - earnedSeconds);
  const displayedSeconds = useCountUp(previousSeconds, balanceSeconds);
  const isEarning = earnedSeconds > 0;
  // The lock opens when the count leaves zero.
  const isAboutToUnlock = lockState === 'unlocked' && displayedSeconds === 0;
  const fontSize = getFittingFontSize(
    strings.time.formatCountdown(balanceSeconds),
    windowDimensions,
  );

  return (
    <>
      <LockPill
        lockState={isAboutToUnlock ? 'locked' : lockState}
        isAnimated={isEarning && !isAboutToUnlock}
      />
      <Entrance isEnabled={isEarning}>
        <TextBalance
          role="heading"
          aria-label={strings.home.formatBalanceLabel(balanceSeconds)}
          color="onHero"
          numberOfLines={1}
          style={{fontSize}}>
          {strings.time.formatCountdown(displayedSeconds)}
        </TextBalance>
      </Entrance>
    </>
  );
};

export default Balance;
