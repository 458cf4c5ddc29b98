import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import {TextBodyStrong, TextCaption} from 'common/Text/Text';
import {getStageProgress} from 'domain/companion';
import strings from 'localization/strings';
import {selectTotalPages} from 'store/companion/companionSelectors';
import useStyles from './styles';

const text = strings.companion;

const GrowthCard = ({stage}) => {
  const styles = useStyles();
  const totalPages = useSelector(selectTotalPages);
  const {remainingPageCount, fraction} = getStageProgress(totalPages);

  return (
    <Card accessible style={styles.growth}>
      <View style={styles.growthText}>
        <TextBodyStrong>{text.formatPagesRead(totalPages)}</TextBodyStrong>
        <TextCaption>
          {remainingPageCount > 0
            ? text.formatPagesToStage(remainingPageCount, stage + 1)
            : strings.home.fullyGrown}
        </TextCaption>
      </View>
      <ProgressBar progress={fraction} color="streak" />
    </Card>
  );
};

export default GrowthCard;
