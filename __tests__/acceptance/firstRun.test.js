import {fireEvent, screen} from '@testing-library/react-native';
import {createSelectionToken} from 'domain/androidSelection';
import renderApp from '../support/renderApp';

const SOCIAL_APP = 'example.chirp';
const UNSELECTED_APP = 'example.glimpse';

const setUpBlockingOnIos = async ({phone, pressButton}) => {
  phone.dialogs.presetResponse('screenTime', true);
  phone.dialogs.presetResponse(
    'picker',
    createSelectionToken({packageNames: [SOCIAL_APP]}),
  );
  await pressButton('Continue');
  await pressButton('Choose apps');
};

const setUpBlockingOnAndroid = async ({
  phone,
  press,
  pressButton,
  runInBackground,
}) => {
  const approvePermission = name =>
    runInBackground(() => phone.permissions.setStatus(name, 'approved'));
  await pressButton('Allow usage access');
  await approvePermission('usageAccess');
  await pressButton('Allow display over apps');
  await approvePermission('overlay');
  await pressButton('Continue');
  await pressButton('Choose apps');
  await press(screen.getByRole('checkbox', {name: 'Chirp'}));
  await pressButton('Save');
};

test.each([
  ['ios', setUpBlockingOnIos],
  ['android', setUpBlockingOnAndroid],
])(
  'check 1: the first run on %s shields the selected app',
  async (platform, setUpBlocking) => {
    const app = await renderApp({platform, isFreshInstall: true});
    const {phone, pressButton} = app;
    phone.dialogs.presetResponse('notifications', true);
    phone.dialogs.presetResponse('camera', true);

    await pressButton('Continue with Google');
    await pressButton('Continue');
    await setUpBlocking(app);
    await pressButton('Continue');
    await pressButton('Continue');
    fireEvent.changeText(screen.getByLabelText("Fox's name"), 'Rusty');
    await pressButton('Start reading');

    expect(screen.getByText('0:00')).toBeVisible();
    expect(screen.getByText('Apps locked')).toBeVisible();
    expect(phone.enforcer.isAppShielded(SOCIAL_APP)).toBe(true);
    expect(phone.enforcer.isAppShielded(UNSELECTED_APP)).toBe(false);
  },
);
