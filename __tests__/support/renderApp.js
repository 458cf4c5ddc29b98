import {act, render, screen, userEvent} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import seedApp from '../../dev/fixtures/seedApp';
import {FOXLEAF, LAUNCHER} from '../../dev/phone/createAppSwitcher';
import App from '../../src/app';
import createTestPhone from './createTestPhone';

const TICK_INTERVAL_MS = 1000;

/** Runs `change`, then pending promises, then the timers of `durationMs`. */
const runAndFlush = async (change, durationMs = 0) => {
  await act(async () => {
    await change();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/**
 * Renders the whole app with the real store and SQLite, under fake timers.
 * `options` are those of createTestPhone and seedApp, and:
 * - `isFreshInstall`: skips seedApp.
 * - `beforeLaunch(phone)`: changes the phone before the app starts.
 */
const renderApp = async (options = {}) => {
  jest.useRealTimers();
  const phone = await createTestPhone(options);
  if (!options.isFreshInstall) {
    await seedApp(phone, options);
  }
  await options.beforeLaunch?.(phone);
  jest.useFakeTimers();

  const createElement = () => (
    <SafeAreaProvider>
      <App key={phone.apps.getState().launchCount} services={phone.services} />
    </SafeAreaProvider>
  );
  const flushUpdates = durationMs => runAndFlush(() => {}, durationMs);
  const user = userEvent.setup();

  render(createElement());
  await flushUpdates();

  const press = async element => {
    await user.press(element);
    await flushUpdates();
  };

  return {
    phone,
    user,
    press,
    pressButton: async name => press(await screen.findByRole('button', {name})),
    /** Runs animations and timeouts of `durationMs`; the phone's time does not advance. */
    flushUpdates,
    /** Changes the phone while Foxleaf is in front. */
    changePhone: change => runAndFlush(change, TICK_INTERVAL_MS),
    /** Leaves Foxleaf, runs `change`, and returns to it. */
    runInBackground: async change => {
      await runAndFlush(() => phone.apps.openApp(LAUNCHER));
      await runAndFlush(change);
      await runAndFlush(() => phone.apps.openApp(FOXLEAF));
    },
    restartApp: async launchUrl => {
      await runAndFlush(() => phone.apps.restartFoxleaf(launchUrl));
      screen.rerender(createElement());
      await flushUpdates();
    },
  };
};

export default renderApp;
