import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import Pill from 'common/Pill/Pill';
import strings from 'localization/strings';
import {ROUTE_OVERRIDE} from 'navigation/routes';
import {
  selectOverrideRemainingSeconds,
  selectRemainingOverrideCount,
} from 'store/override/overrideSelectors';
import {selectStrictEndTime} from 'store/strictMode/strictModeSelectors';
import styles from './styles';

const SignedOutOverride = () => {
  const navigation = useNavigation();
  const strictEndTime = useSelector(selectStrictEndTime);
  const remainingCount = useSelector(selectRemainingOverrideCount);
  const remainingSeconds = useSelector(selectOverrideRemainingSeconds);

  if (strictEndTime) {
    return (
      <Pill
        icon="shield-lock"
        label={strings.home.formatStrictUntil(
          strings.time.formatDateTime(strictEndTime),
        )}
        style={styles.strictMode}
      />
    );
  }

  const isRunning = remainingSeconds > 0;
  return (
    <Button
      variant="text"
      icon="lifebuoy"
      color={isRunning ? 'positive' : 'accentText'}
      label={
        isRunning
          ? strings.auth.formatOverrideCountdown(
              strings.time.formatCountdown(remainingSeconds),
            )
          : strings.home.formatOverrideLink(remainingCount)
      }
      onPress={() => navigation.navigate(ROUTE_OVERRIDE)}
    />
  );
};

export default SignedOutOverride;
