import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Entrance from 'common/Entrance/Entrance';
import {TextBalance} from 'common/Text/Text';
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

const getFittingFontSize = (text, windowWidth) =>
  Math.min(
    typography.balance.fontSize,
    (windowWidth - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH_RATIO),
  );

/** The lock state and the balance. Counts up the last `earnedSeconds` on mount. */
const Balance = ({lockState, earnedSeconds}) => {
  const {width} = useWindowDimensions();
  const balanceSeconds = useSelector(selectBalanceSeconds);
  const previousSeconds = Math.max(0, balanceSeconds - earnedSeconds);
  const displayedSeconds = useCountUp(previousSeconds, balanceSeconds);
  const isEarning = earnedSeconds > 0;
  // The lock opens when the count leaves zero.
  const isAboutToUnlock = lockState === 'unlocked' && displayedSeconds === 0;
  const fontSize = getFittingFontSize(
    strings.time.formatCountdown(balanceSeconds),
    width,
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
          adjustsFontSizeToFit
          numberOfLines={1}
          style={{fontSize}}>
          {strings.time.formatCountdown(displayedSeconds)}
        </TextBalance>
      </Entrance>
    </>
  );
};

export default Balance;
