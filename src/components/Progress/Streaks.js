import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {TextCaption, TextHeading} from 'common/Text/Text';
import strings from 'localization/strings';
import {
  selectBestStreak,
  selectCurrentStreak,
} from 'store/progress/progressSelectors';
import styles from './styles';

// The cards stack before one gets narrower than this.
const MIN_CARD_WIDTH = 128;
const MIN_REGULAR_WINDOW_WIDTH = 370;

const text = strings.progress;

const StreakCard = ({icon, title, dayCount}) => {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_WINDOW_WIDTH;

  return (
    <Card
      accessible
      role="group"
      aria-label={text.formatStreakLabel(title, dayCount)}
      style={[
        styles.streak,
        isNarrow && styles.narrowStreak,
        {flexBasis: MIN_CARD_WIDTH * fontScale},
      ]}>
      <Icon
        name={icon}
        size={isNarrow ? 24 : 28}
        color={dayCount > 0 ? 'streak' : 'borderStrong'}
      />
      <View style={styles.streakText}>
        <TextHeading>{strings.common.formatDays(dayCount)}</TextHeading>
        <TextCaption style={isNarrow && styles.narrowCaption}>
          {title}
        </TextCaption>
      </View>
    </Card>
  );
};

const Streaks = () => {
  const currentStreak = useSelector(selectCurrentStreak);
  const bestStreak = useSelector(selectBestStreak);

  return (
    <View style={styles.streaks}>
      <StreakCard
        icon="fire"
        title={text.currentStreak}
        dayCount={currentStreak}
      />
      <StreakCard icon="trophy" title={text.bestStreak} dayCount={bestStreak} />
    </View>
  );
};

export default Streaks;
