import ScreenIntro from 'common/ScreenIntro/ScreenIntro';
import UnverifiedTimeBanner from 'common/UnverifiedTimeBanner/UnverifiedTimeBanner';
import strings from 'localization/strings';
import DurationPicker from './DurationPicker';
import RuleList from './RuleList';
import useDurationOption from './useDurationOption';

const SetupContent = ({dayCount, onDayCountChange}) => {
  const {endTime} = useDurationOption(dayCount);

  return (
    <>
      <UnverifiedTimeBanner message={strings.strictMode.unverifiedEndTime} />
      <ScreenIntro icon="shield-lock" title={strings.strictMode.headline} />
      <DurationPicker value={dayCount} onChange={onDayCountChange} />
      <RuleList endTime={endTime} />
    </>
  );
};

export default SetupContent;
