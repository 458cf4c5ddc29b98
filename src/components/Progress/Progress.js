import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import {FREE_CHART_DAY_COUNT} from 'domain/entitlement';
import strings from 'localization/strings';
import {ROUTE_PAYWALL} from 'navigation/routes';
import {selectIsPremium} from 'store/billing/billingSelectors';
import {selectTotalPages} from 'store/companion/companionSelectors';
import Charts from './Charts';
import EmptyProgress from './EmptyProgress';
import HistoryList from './History/HistoryList';
import RangeControl from './RangeControl';
import Streaks from './Streaks';
import styles from './styles';

// Below this width, in font-scaled points, the range control leaves the header.
const MIN_WIDE_HEADER_WIDTH = 375;

const Progress = ({navigation}) => {
  const {width, fontScale} = useWindowDimensions();
  const isPremium = useSelector(selectIsPremium);
  const totalPages = useSelector(selectTotalPages);
  // A request for 30 days is kept, so it applies as soon as the user is premium.
  const [requestedDayCount, setRequestedDayCount] =
    useState(FREE_CHART_DAY_COUNT);
  const dayCount = isPremium ? requestedDayCount : FREE_CHART_DAY_COUNT;
  const hasWideHeader = width / fontScale >= MIN_WIDE_HEADER_WIDTH;

  if (totalPages === 0) {
    return <EmptyProgress />;
  }

  const changeRange = newDayCount => {
    setRequestedDayCount(newDayCount);
    if (!isPremium && newDayCount > FREE_CHART_DAY_COUNT) {
      navigation.navigate(ROUTE_PAYWALL, {reason: 'charts'});
    }
  };

  const rangeControl = (
    <RangeControl
      dayCount={dayCount}
      isPremium={isPremium}
      isFullWidth={!hasWideHeader}
      onChange={changeRange}
    />
  );

  return (
    <Screen
      testID="Progress"
      isScrollable={false}
      hasPadding={false}
      edges={['top']}
      header={
        <Header
          title={strings.progress.title}
          onBack={navigation.goBack}
          right={hasWideHeader ? rangeControl : null}
        />
      }>
      <HistoryList
        header={
          <View style={styles.summary}>
            {hasWideHeader ? null : rangeControl}
            <Streaks />
            <Charts dayCount={dayCount} />
          </View>
        }
      />
    </Screen>
  );
};

export default Progress;
