import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import Banner from 'common/Banner/Banner';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {ROUTE_ANDROID_PERMISSIONS} from 'navigation/routes';
import {selectEnforcementProblem} from 'store/enforcement/enforcementSelectors';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {requestAuthorization} from 'store/permissions/permissionsThunks';
import {pickBlockedSet} from 'store/settings/settingsThunks';

const AuthorizationRevokedBanner = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const {linking, screenTime} = useServices();

  const [restoreAuthorization] = useAsyncAction(async () => {
    if (screenTime.platform === 'android') {
      navigation.navigate(ROUTE_ANDROID_PERMISSIONS);
      return;
    }
    const authorizationStatus = await dispatch(requestAuthorization());
    if (authorizationStatus !== 'approved') {
      await linking.openSettings();
    } else if (
      selectEnforcementProblem(store.getState()) === 'selectionVoided'
    ) {
      await dispatch(pickBlockedSet());
    }
  });

  return (
    <Banner
      tone="danger"
      title={strings.home.revokedTitle}
      message={strings.home.revokedMessages[screenTime.platform]}
      actionLabel={strings.home.revokedAction}
      onAction={restoreAuthorization}
    />
  );
};

const SelectionVoidedBanner = () => {
  const dispatch = useDispatch();
  const [pickApps] = useAsyncAction(() => dispatch(pickBlockedSet()));

  return (
    <Banner
      tone="danger"
      title={strings.home.voidedTitle}
      message={strings.home.voidedMessage}
      actionLabel={strings.home.voidedAction}
      onAction={pickApps}
    />
  );
};

const MonitoringStoppedBanner = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const {haptics} = useServices();
  const [hasRepairFailed, setHasRepairFailed] = useState(false);

  const [restartMonitoring] = useAsyncAction(async () => {
    await dispatch(syncEnforcement());
    if (selectEnforcementProblem(store.getState()) === 'monitoringStopped') {
      haptics.playError();
      setHasRepairFailed(true);
    }
  });

  return (
    <Banner
      tone="warning"
      title={strings.home.stoppedTitle}
      message={
        hasRepairFailed
          ? strings.home.repairFailedMessage
          : strings.home.stoppedMessage
      }
      actionLabel={strings.home.stoppedAction}
      onAction={restartMonitoring}
    />
  );
};

const BANNERS = {
  authorizationRevoked: AuthorizationRevokedBanner,
  selectionVoided: SelectionVoidedBanner,
  monitoringStopped: MonitoringStoppedBanner,
};

const EnforcementBanner = () => {
  const ProblemBanner = BANNERS[useSelector(selectEnforcementProblem)];
  return ProblemBanner ? <ProblemBanner /> : null;
};

export default EnforcementBanner;
