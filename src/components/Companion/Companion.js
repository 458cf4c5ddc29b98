import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import {STAGE_THRESHOLDS} from 'domain/companion';
import {
  selectCompanionName,
  selectCompanionStage,
} from 'store/companion/companionSelectors';
import GrowthCard from './GrowthCard';
import RenameButton from './RenameButton';
import StageCard from './StageCard';
import useStyles from './styles';

const Companion = ({navigation}) => {
  const styles = useStyles();
  const name = useSelector(selectCompanionName);
  const currentStage = useSelector(selectCompanionStage);

  return (
    <Screen
      testID="Companion"
      header={
        <Header
          title={name}
          onBack={navigation.goBack}
          right={<RenameButton savedName={name} />}
        />
      }>
      <GrowthCard stage={currentStage} />
      <View style={styles.grid}>
        {STAGE_THRESHOLDS.map((threshold, stage) => (
          <StageCard
            key={threshold}
            stage={stage}
            currentStage={currentStage}
          />
        ))}
      </View>
    </Screen>
  );
};

export default Companion;
