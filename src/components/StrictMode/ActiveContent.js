import {useSelector} from 'react-redux';
import BlockedSetRow from 'common/BlockedSetRow/BlockedSetRow';
import ListSection from 'common/ListSection/ListSection';
import {TextBodyStrong} from 'common/Text/Text';
import UnverifiedTimeBanner from 'common/UnverifiedTimeBanner/UnverifiedTimeBanner';
import strings from 'localization/strings';
import {selectStrictEndTime} from 'store/strictMode/strictModeSelectors';
import DurationPicker from './DurationPicker';
import RuleList from './RuleList';
import useStyles from './styles';
import TimeLeftCard from './TimeLeftCard';

const ActiveContent = ({dayCount, onDayCountChange}) => {
  const styles = useStyles();
  const endTime = useSelector(selectStrictEndTime);

  return (
    <>
      <UnverifiedTimeBanner message={strings.strictMode.unverifiedTime} />
      <TimeLeftCard />
      <RuleList endTime={endTime} />
      <TextBodyStrong role="heading" style={styles.sectionTitle}>
        {strings.strictMode.additionsTitle}
      </TextBodyStrong>
      <DurationPicker value={dayCount} onChange={onDayCountChange} />
      <ListSection>
        <BlockedSetRow icon="plus" title={strings.strictMode.addApps} />
      </ListSection>
    </>
  );
};

export default ActiveContent;
