import {useWindowDimensions, View} from 'react-native';
import Card from 'common/Card/Card';
import Fox from 'common/Fox/Fox';
import Icon from 'common/Icon/Icon';
import {TextBodyStrong, TextCaption} from 'common/Text/Text';
import {STAGE_THRESHOLDS} from 'domain/companion';
import strings from 'localization/strings';
import useStyles, {FOX_SIZE} from './styles';

// Below this window width, in font-scaled points, the grid has one column.
const MIN_TWO_COLUMN_WIDTH = 220;

const STATUS_BADGES = {
  reached: {name: 'check-circle', color: 'positive'},
  current: {name: 'star-circle', color: 'accent'},
  upcoming: {name: 'lock-outline', color: 'textMuted'},
};

const getStageStatus = (stage, currentStage) => {
  if (stage === currentStage) {
    return 'current';
  }
  return stage < currentStage ? 'reached' : 'upcoming';
};

const StageCard = ({stage, currentStage}) => {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const status = getStageStatus(stage, currentStage);
  const pageCount = STAGE_THRESHOLDS[stage];

  return (
    <Card
      accessible
      role="img"
      aria-label={strings.companion.formatStageLabel(stage, pageCount, status)}
      style={[
        styles.stage,
        width / fontScale < MIN_TWO_COLUMN_WIDTH && styles.wideStage,
        status === 'current' && styles.currentStage,
      ]}>
      <View style={styles.portrait}>
        <Fox
          stage={stage}
          size={FOX_SIZE}
          mood={status === 'current' ? 'idle' : 'still'}
        />
        <Icon {...STATUS_BADGES[status]} size={18} style={styles.badge} />
      </View>
      <TextBodyStrong
        align="center"
        color={status === 'current' ? 'accentText' : 'text'}>
        {strings.home.stageNames[stage]}
      </TextBodyStrong>
      <TextCaption align="center">
        {strings.common.formatPages(pageCount)}
      </TextCaption>
    </Card>
  );
};

export default StageCard;
