import {View} from 'react-native';
import Header from 'common/Header/Header';
import {TextLabel} from 'common/Text/Text';
import strings from 'localization/strings';
import {STEP_NAMES} from './steps';
import useStyles from './styles';

const StepHeader = ({stepIndex, onBack}) => {
  const styles = useStyles();
  const stepNumber = stepIndex + 1;

  return (
    <Header onBack={stepIndex > 0 ? onBack : undefined}>
      <View
        accessible
        role="progressbar"
        aria-label={strings.onboarding.formatStep(
          stepNumber,
          STEP_NAMES.length,
        )}
        aria-valuemin={0}
        aria-valuemax={STEP_NAMES.length}
        aria-valuenow={stepNumber}
        style={styles.indicator}>
        {STEP_NAMES.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
        <TextLabel color="textMuted" style={styles.stepCount}>
          {strings.onboarding.formatShortStep(stepNumber, STEP_NAMES.length)}
        </TextLabel>
      </View>
    </Header>
  );
};

export default StepHeader;
