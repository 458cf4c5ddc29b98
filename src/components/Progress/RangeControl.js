import SegmentedControl from 'common/SegmentedControl/SegmentedControl';
import {
  FREE_CHART_DAY_COUNT,
  PREMIUM_CHART_DAY_COUNT,
} from 'domain/entitlement';
import strings from 'localization/strings';

const createOption = (dayCount, isLocked) => ({
  value: dayCount,
  label: strings.common.formatDays(dayCount),
  ...(isLocked && {
    icon: 'lock',
    'aria-label': strings.progress.formatPremiumRange(dayCount),
  }),
});

const RangeControl = ({dayCount, isPremium, isFullWidth, onChange}) => (
  <SegmentedControl
    aria-label={strings.progress.range}
    options={[
      createOption(FREE_CHART_DAY_COUNT, false),
      createOption(PREMIUM_CHART_DAY_COUNT, !isPremium),
    ]}
    value={dayCount}
    isFullWidth={isFullWidth}
    onChange={onChange}
  />
);

export default RangeControl;
