import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Entrance from 'common/Entrance/Entrance';
import Icon from 'common/Icon/Icon';
import {TextBodyStrong} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/strings';
import {
  selectCompanionName,
  selectCompanionStage,
} from 'store/companion/companionSelectors';
import {selectCurrentStreak} from 'store/progress/progressSelectors';
import useStyles from './styles';

/** Names the stage and the daily goal that `credit` reached. */
const Milestones = ({credit}) => {
  const styles = useStyles();
  const name = useSelector(selectCompanionName);
  const stage = useSelector(selectCompanionStage);
  const streakLength = useSelector(selectCurrentStreak);
  const milestones = [
    credit.hasReachedStage && {
      icon: 'creation',
      color: 'gold',
      message: strings.home.formatStageReached(name, stage),
    },
    credit.hasReachedGoal && {
      icon: 'fire',
      color: 'heroBadge',
      message: strings.home.formatGoalReached(streakLength),
    },
  ].filter(Boolean);
  useAnnouncement(milestones.map(({message}) => message).join(' '));

  return (
    <Entrance accessible animation="pop" style={styles.milestones}>
      {milestones.map(({icon, color, message}) => (
        <View key={icon} style={styles.milestone}>
          <Icon name={icon} size={18} color={color} />
          <TextBodyStrong
            color={color}
            align="center"
            style={styles.milestoneText}>
            {message}
          </TextBodyStrong>
        </View>
      ))}
    </Entrance>
  );
};

export default Milestones;
