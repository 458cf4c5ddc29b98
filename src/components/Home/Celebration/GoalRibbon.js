import {useSelector} from 'react-redux';
import strings from 'localization/strings';
import {selectCurrentStreak} from 'store/progress/progressSelectors';
import Ribbon from './Ribbon';

const GoalRibbon = () => {
  const streakLength = useSelector(selectCurrentStreak);
  const message = strings.home.formatGoalReached(streakLength);

  return <Ribbon icon="fire" tone="positive" message={message} />;
};

export default GoalRibbon;
