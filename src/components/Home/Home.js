import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import Screen from 'common/Screen/Screen';
import strings from 'localization/strings';
import {ROUTE_SCAN} from 'navigation/routes';
import {selectLastCredit} from 'store/scan/scanSelectors';
import {selectIsStrictModeActive} from 'store/strictMode/strictModeSelectors';
import BalanceCard from './BalanceCard/BalanceCard';
import BookCard from './BookCard';
import Confetti from './Celebration/Confetti';
import useCelebration, {isMilestone} from './Celebration/useCelebration';
import DeletionBanner from './DeletionBanner';
import EnforcementBanner from './EnforcementBanner';
import HomeHeader from './HomeHeader';
import OverrideLink from './OverrideLink';
import StreakCard from './StreakCard';
import StrictModeLink from './StrictModeLink';
import useStyles from './styles';
import TodayCard from './TodayCard';

const Home = ({navigation}) => {
  const styles = useStyles();
  const lastCredit = useSelector(selectLastCredit);
  const isStrictModeActive = useSelector(selectIsStrictModeActive);
  const celebratedCredit = useCelebration();
  const hasReachedGoal = Boolean(celebratedCredit?.hasReachedGoal);

  const footer = (
    <>
      <Button
        icon="line-scan"
        label={lastCredit ? strings.home.scanNextPage : strings.home.scanPage}
        onPress={() => navigation.navigate(ROUTE_SCAN)}
      />
      {isStrictModeActive ? <StrictModeLink /> : <OverrideLink />}
    </>
  );

  return (
    <View style={styles.fill}>
      <Screen header={<HomeHeader />} footer={footer}>
        <DeletionBanner />
        <EnforcementBanner />
        <BalanceCard credit={celebratedCredit} />
        <View style={styles.stats}>
          <TodayCard isHighlighted={hasReachedGoal} />
          <StreakCard isHighlighted={hasReachedGoal} />
        </View>
        <BookCard />
      </Screen>
      {isMilestone(celebratedCredit) ? <Confetti /> : null}
    </View>
  );
};

export default Home;
