import {useSelector} from 'react-redux';
import IconList from 'common/IconList/IconList';
import {TextBodyStrong} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectOverrideRemainingSeconds} from 'store/override/overrideSelectors';

const RuleList = ({endTime}) => {
  const isOverrideRunning = useSelector(selectOverrideRemainingSeconds) > 0;
  const rules = [
    {icon: 'lifebuoy', text: strings.strictMode.noOverrides},
    isOverrideRunning && {
      icon: 'timer-off-outline',
      text: strings.strictMode.endsOverride,
    },
    {icon: 'playlist-plus', text: strings.strictMode.noRemovals},
    {
      icon: 'calendar-lock',
      text: (
        <>
          {strings.strictMode.staysOnUntil}{' '}
          <TextBodyStrong>
            {strings.time.formatDateTime(endTime)}
          </TextBodyStrong>
        </>
      ),
    },
  ];

  return <IconList items={rules.filter(Boolean)} />;
};

export default RuleList;
