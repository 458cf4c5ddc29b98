import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import BlockedSetRow from 'common/BlockedSetRow/BlockedSetRow';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import ToggleRow from 'common/ToggleRow/ToggleRow';
import strings from 'localization/strings';
import {ROUTE_STRICT_MODE} from 'navigation/routes';
import {selectIsTimeVerified} from 'store/clock/clockSelectors';
import {selectAndroidPermissions} from 'store/permissions/permissionsSelectors';
import {
  selectStrictEndTime,
  selectStrictRemainingSeconds,
} from 'store/strictMode/strictModeSelectors';
import AndroidPermissionsRow from './AndroidPermissionsRow';

const {blocking} = strings.settings;

const BlockingSection = () => {
  const navigation = useNavigation();
  const androidPermissions = useSelector(selectAndroidPermissions);
  const remainingSeconds = useSelector(selectStrictRemainingSeconds);
  const endTime = useSelector(selectStrictEndTime);
  const isTimeVerified = useSelector(selectIsTimeVerified);
  const isStrictModeActive = remainingSeconds > 0;
  const openStrictMode = () => navigation.navigate(ROUTE_STRICT_MODE);

  return (
    <ListSection title={blocking.title}>
      <BlockedSetRow
        icon="apps"
        tone="accent"
        title={blocking.blockedApps}
        subtitle={isStrictModeActive ? blocking.addOnly : null}
      />
      {androidPermissions ? (
        <AndroidPermissionsRow permissions={androidPermissions} />
      ) : null}
      <ToggleRow
        icon="shield-lock"
        title={strings.strictMode.title}
        subtitle={
          isStrictModeActive
            ? blocking.formatStrictModeOn(remainingSeconds)
            : blocking.strictModeOff
        }
        value={isStrictModeActive}
        disabled={isStrictModeActive}
        onValueChange={openStrictMode}
      />
      {isStrictModeActive ? (
        <ListRow
          icon="calendar-plus"
          title={blocking.extend}
          subtitle={
            isTimeVerified
              ? blocking.formatStrictModeEnd(endTime)
              : strings.time.confirmTime
          }
          onPress={openStrictMode}
        />
      ) : null}
    </ListSection>
  );
};

export default BlockingSection;
