import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler} from 'react-native';
import {useSelector} from 'react-redux';
import useServices from 'hooks/useServices';
import AndroidPermissionsStep from './AndroidPermissionsStep';
import AppsStep from './AppsStep';
import CameraStep from './CameraStep';
import IntroStep from './IntroStep';
import NameStep from './NameStep';
import ScreenTimeStep from './ScreenTimeStep';
import StepHeader from './StepHeader';
import {selectInitialStepName, STEP_NAMES} from './steps';

const Onboarding = () => {
  const {screenTime} = useServices();
  const initialStepName = useSelector(selectInitialStepName);
  const [stepIndex, setStepIndex] = useState(
    STEP_NAMES.indexOf(initialStepName),
  );
  // Held here so that going back a step keeps the typed name.
  const [name, setName] = useState('');

  useFocusEffect(
    useCallback(() => {
      if (screenTime.platform !== 'android' || stepIndex === 0) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setStepIndex(stepIndex - 1);
          return true;
        },
      );
      return () => subscription.remove();
    }, [screenTime.platform, stepIndex]),
  );

  const header = (
    <StepHeader
      stepIndex={stepIndex}
      onBack={() => setStepIndex(stepIndex - 1)}
    />
  );
  const stepProps = {header, onContinue: () => setStepIndex(stepIndex + 1)};
  const PermissionsStep =
    screenTime.platform === 'android' ? AndroidPermissionsStep : ScreenTimeStep;
  const stepsByName = {
    intro: <IntroStep {...stepProps} />,
    permissions: <PermissionsStep {...stepProps} />,
    apps: <AppsStep {...stepProps} />,
    camera: <CameraStep {...stepProps} />,
    name: <NameStep header={header} name={name} onChangeName={setName} />,
  };

  return stepsByName[STEP_NAMES[stepIndex]];
};

export default Onboarding;
