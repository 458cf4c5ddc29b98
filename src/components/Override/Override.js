import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import ScreenIntro from 'common/ScreenIntro/ScreenIntro';
import StateMessage from 'common/StateMessage/StateMessage';
import UnverifiedTimeBanner from 'common/UnverifiedTimeBanner/UnverifiedTimeBanner';
import strings from 'localization/strings';
import {
  selectOverrideRemainingSeconds,
  selectOverrideResetTime,
  selectRemainingOverrideCount,
} from 'store/override/overrideSelectors';
import {selectStrictEndTime} from 'store/strictMode/strictModeSelectors';
import CountdownRing from './CountdownRing';
import QuotaCard from './QuotaCard';
import ReadingAction from './ReadingAction';
import UnlockForm from './UnlockForm';

const Override = ({navigation}) => {
  const strictEndTime = useSelector(selectStrictEndTime);
  const remainingSeconds = useSelector(selectOverrideRemainingSeconds);
  const remainingCount = useSelector(selectRemainingOverrideCount);
  const resetTime = useSelector(selectOverrideResetTime);
  const header = (
    <Header title={strings.override.title} onBack={navigation.goBack} />
  );

  if (strictEndTime !== null) {
    return (
      <Screen header={header} footer={<ReadingAction />}>
        <UnverifiedTimeBanner message={strings.override.unverifiedTime} />
        <StateMessage
          icon="shield-lock"
          title={strings.override.strictTitle}
          message={strings.override.formatStrictMessage(strictEndTime)}
        />
      </Screen>
    );
  }
  if (remainingSeconds > 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={strings.common.done}
            onPress={() => navigation.goBack()}
          />
        }>
        <CountdownRing remainingSeconds={remainingSeconds} />
        <ScreenIntro
          title={strings.override.runningTitle}
          message={strings.override.runningMessage}
        />
        <QuotaCard remainingCount={remainingCount} />
      </Screen>
    );
  }
  if (remainingCount === 0) {
    return (
      <Screen header={header} footer={<ReadingAction />}>
        <UnverifiedTimeBanner message={strings.override.unverifiedTime} />
        <ScreenIntro
          icon="weather-night"
          tone="info"
          title={strings.override.exhaustedTitle}
          message={strings.override.formatExhaustedMessage(resetTime)}
        />
        <QuotaCard remainingCount={remainingCount} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<UnlockForm />}>
      <ScreenIntro
        icon="lifebuoy"
        tone="accent"
        title={strings.override.headline}
        message={strings.override.message}
      />
      <QuotaCard remainingCount={remainingCount} />
    </Screen>
  );
};

export default Override;
