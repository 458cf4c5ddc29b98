import {screen} from '@testing-library/react-native';
import {openScan, takePhoto} from '../../../__tests__/support/readingSteps';
import renderApp from '../../../__tests__/support/renderApp';
import {LAUNCHER, SYSTEM_SETTINGS} from '../../../dev/phone/createAppSwitcher';

const queryActiveCamera = () =>
  screen.queryByTestId('active-camera', {includeHiddenElements: true});

const getCameraProps = phone =>
  screen.UNSAFE_getByType(phone.camera.CameraView).props;

const renderCamera = async ({permission = 'approved', isApproved} = {}) => {
  const app = await renderApp({
    beforeLaunch: phone => {
      phone.permissions.setStatus('camera', permission);
      phone.dialogs.presetResponse('camera', isApproved);
    },
  });
  await openScan(app);
  return app;
};

const failCamera = ({phone, changePhone}) =>
  changePhone(() => getCameraProps(phone).onError(new Error('Camera in use')));

test('starts the camera once the permission request is approved', async () => {
  await renderCamera({permission: 'notDetermined', isApproved: true});

  expect(queryActiveCamera()).not.toBeNull();
});

test('explains a refused permission request', async () => {
  await renderCamera({permission: 'notDetermined', isApproved: false});

  expect(screen.getByText('Camera access is off')).toBeVisible();
});

test('opens system Settings when the permission is denied', async () => {
  const {phone, pressButton} = await renderCamera({permission: 'denied'});

  await pressButton('Open Settings');

  expect(phone.apps.getState().foregroundApp).toBe(SYSTEM_SETTINGS);
});

test('starts the camera after an approval in system Settings', async () => {
  const {phone, runInBackground} = await renderCamera({permission: 'denied'});

  await runInBackground(() =>
    phone.permissions.setStatus('camera', 'approved'),
  );

  expect(queryActiveCamera()).not.toBeNull();
});

test('stops the camera while the app is in the background', async () => {
  const {phone, changePhone} = await renderCamera();

  await changePhone(() => phone.apps.openApp(LAUNCHER));

  expect(getCameraProps(phone).isActive).toBe(false);
});

test('stops the camera while another screen covers it', async () => {
  const {phone, pressButton} = await renderCamera();

  await pressButton('Book: Treasure Island');
  await pressButton('Add a book');

  expect(screen.UNSAFE_queryByType(phone.camera.CameraView)).toBeNull();
});

test('turns the torch on', async () => {
  const {phone, press} = await renderCamera();

  await press(screen.getByRole('switch', {name: 'Flashlight'}));

  expect(getCameraProps(phone).isTorchOn).toBe(true);
});

test('disables the shutter while a photo is processed', async () => {
  const app = await renderCamera();
  jest
    .spyOn(app.phone.services.textRecognizer, 'recognizeText')
    .mockReturnValue(new Promise(() => {}));

  await takePhoto(app);

  expect(screen.getByText('Reading your page…')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

test('explains a camera error', async () => {
  const app = await renderCamera();

  await failCamera(app);

  expect(screen.getByText("The camera isn't responding")).toBeVisible();
});

test('restarts the camera on a retry after an error', async () => {
  const app = await renderCamera();
  await failCamera(app);

  await app.pressButton('Retry');

  expect(queryActiveCamera()).not.toBeNull();
});
