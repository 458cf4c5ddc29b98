import {fireEvent, screen} from '@testing-library/react-native';
import {parseSelectionToken} from 'domain/androidSelection';
import renderApp from '../../../__tests__/support/renderApp';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';

const DISCARD_TITLE = 'Discard your changes?';

const getCheckbox = label =>
  screen.getByRole('checkbox', {name: new RegExp(`^${label}`)});

const searchApps = query =>
  fireEvent.changeText(screen.getByLabelText('Search apps'), query);

const renderPicker = async options => {
  const app = await renderApp({
    platform: 'android',
    blockedApps: [BLOCKED_APP],
    ...options,
  });
  await app.pressButton('Settings');
  await app.pressButton(/^Blocked apps/);
  return {
    ...app,
    toggleRow: label => app.press(getCheckbox(label)),
    getEnforcedSelection: () =>
      parseSelectionToken(app.phone.enforcer.getState().policy.selectionToken),
  };
};

test('shows the saved selection', async () => {
  await renderPicker();

  expect(getCheckbox('Chirp')).toBeChecked();
  expect(getCheckbox('Glimpse')).not.toBeChecked();
  expect(getCheckbox('Social')).toBePartiallyChecked();
});

test('counts the selected apps', async () => {
  const {toggleRow} = await renderPicker();

  await toggleRow('Video');

  expect(screen.getByText('3 apps selected')).toBeVisible();
});

test('saves a category with its members', async () => {
  const {toggleRow, pressButton, getEnforcedSelection} = await renderPicker();
  await toggleRow('Video');

  await pressButton('Save');

  expect(getEnforcedSelection()).toEqual({
    packageNames: [BLOCKED_APP, 'example.loopy', 'example.streamline'],
    categories: ['video'],
  });
});

test('closes without a question after saving', async () => {
  const {toggleRow, pressButton} = await renderPicker();
  await toggleRow('Glimpse');

  await pressButton('Save');

  expect(screen.queryByText('Apps to lock')).toBeNull();
  expect(screen.getByText('2 apps')).toBeVisible();
});

test('keeps the draft when saving fails', async () => {
  const {phone, toggleRow, pressButton} = await renderPicker();
  await toggleRow('Glimpse');
  jest
    .spyOn(phone.services.screenTime, 'describeSelection')
    .mockRejectedValue(new Error('Simulated failure'));

  await pressButton('Save');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(getCheckbox('Glimpse')).toBeChecked();
});

test('keeps an uninstalled package in the saved selection', async () => {
  const {toggleRow, pressButton, getEnforcedSelection} = await renderPicker({
    blockedApps: ['example.uninstalled'],
  });
  await toggleRow('Chirp');

  await pressButton('Save');

  expect(getEnforcedSelection().packageNames).toEqual([
    BLOCKED_APP,
    'example.uninstalled',
  ]);
});

test('cannot save an empty selection', async () => {
  const {toggleRow} = await renderPicker();

  await toggleRow('Chirp');

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByText('Choose at least one app')).toBeVisible();
});

describe('search', () => {
  test('keeps the selection of apps that it hides', async () => {
    const {toggleRow} = await renderPicker();
    searchApps('BAZ');

    await toggleRow('Bazaar');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByText('2 apps selected')).toBeVisible();
  });

  test('says when nothing matches', async () => {
    await renderPicker();

    searchApps('dialer');

    expect(screen.getByText('No app by that name')).toBeVisible();
  });
});

describe('going back', () => {
  test('keeps the draft when the user continues editing', async () => {
    const {toggleRow, pressButton} = await renderPicker();
    await toggleRow('Glimpse');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(getCheckbox('Glimpse')).toBeChecked();
  });

  test('leaves the saved selection when the user discards', async () => {
    const {toggleRow, pressButton, getEnforcedSelection} = await renderPicker();
    await toggleRow('Glimpse');
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(screen.queryByText('Apps to lock')).toBeNull();
    expect(getEnforcedSelection().packageNames).toEqual([BLOCKED_APP]);
  });

  test('asks nothing after a change was undone', async () => {
    const {toggleRow, pressButton} = await renderPicker();
    await toggleRow('Glimpse');
    await toggleRow('Glimpse');

    await pressButton('Back');

    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
    expect(screen.queryByText('Apps to lock')).toBeNull();
  });
});

describe('during Strict Mode', () => {
  test('locks a saved app, and says why', async () => {
    await renderPicker({strictDayCount: 1});

    expect(getCheckbox('Chirp')).toBeDisabled();
    expect(screen.getByText(/not remove them until Tue, Feb 2/)).toBeVisible();
  });

  test('saves an added app', async () => {
    const {toggleRow, pressButton, getEnforcedSelection} = await renderPicker({
      strictDayCount: 1,
    });
    await toggleRow('Glimpse');

    await pressButton('Save');

    expect(getEnforcedSelection().packageNames).toEqual([
      BLOCKED_APP,
      'example.glimpse',
    ]);
  });

  test('keeps a saved app when its category is deselected', async () => {
    const {toggleRow} = await renderPicker({strictDayCount: 1});
    await toggleRow('Social');

    await toggleRow('Social');

    expect(getCheckbox('Chirp')).toBeChecked();
    expect(getCheckbox('Glimpse')).not.toBeChecked();
  });
});

describe('loading', () => {
  const spyOnAppList = phone =>
    jest.spyOn(phone.services.screenTime, 'listInstalledApps');

  test('shows a skeleton until the apps are listed', async () => {
    await renderPicker({
      beforeLaunch: phone => {
        spyOnAppList(phone).mockReturnValue(new Promise(() => {}));
      },
    });

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('lists the apps on a retry after a failure', async () => {
    const {pressButton} = await renderPicker({
      beforeLaunch: phone => {
        spyOnAppList(phone).mockRejectedValueOnce(
          new Error('Simulated failure'),
        );
      },
    });

    await pressButton('Retry');

    expect(getCheckbox('Chirp')).toBeChecked();
  });
});

describe('with 500 apps', () => {
  const renderLargePicker = () =>
    renderPicker({
      beforeLaunch: phone => phone.screenTime.setState({extraAppCount: 488}),
    });

  test('mounts only the rows near the viewport', async () => {
    await renderLargePicker();

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  test('renders only the toggled app and its category again', async () => {
    const {toggleRow} = await renderLargePicker();
    // A row that renders gives its host element a new props object.
    const getRowProps = () =>
      screen.getAllByRole('checkbox').map(row => row.props);
    const previousProps = getRowProps();

    await toggleRow('Glimpse');

    expect(
      getRowProps().filter(props => !previousProps.includes(props)),
    ).toHaveLength(2);
  });
});
