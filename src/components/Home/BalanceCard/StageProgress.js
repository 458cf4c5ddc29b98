import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {TextCaption, TextLabel} from 'common/Text/Text';
import {getStageProgress} from 'domain/companion';
import strings from 'localization/strings';
import {
  selectCompanionName,
  selectCompanionStage,
  selectTotalPages,
} from 'store/companion/companionSelectors';
import useStyles from './styles';

const StageProgress = () => {
  const styles = useStyles();
  const name = useSelector(selectCompanionName);
  const stage = useSelector(selectCompanionStage);
  const totalPages = useSelector(selectTotalPages);
  const {remainingPageCount, fraction} = getStageProgress(totalPages);

  return (
    <>
      <View accessible style={styles.stageRow}>
        <TextLabel color="onHero" style={styles.stageName}>
          {strings.home.formatCompanion(name, stage)}
        </TextLabel>
        <TextCaption color="onHeroMuted">
          {remainingPageCount > 0
            ? strings.home.formatPagesToGrow(remainingPageCount)
            : strings.home.fullyGrown}
        </TextCaption>
      </View>
      <ProgressBar
        progress={fraction}
        color="gold"
        trackColor="heroOverlay"
        height={6}
      />
    </>
  );
};

export default StageProgress;
