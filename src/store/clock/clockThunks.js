import {advanceClock} from 'domain/trustedClock';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {selectOverrideRemainingSeconds} from 'store/override/overrideSelectors';
import {selectIsStrictModeActive} from 'store/strictMode/strictModeSelectors';
import {anchorClock} from './clockOperations';
import {selectClock, selectIsTimeVerified, selectToday} from './clockSelectors';
import {clockRead} from './clockSlice';

/** Anchors an unverified clock to the server's time. Offline it stays unverified. */
export const verifyClock =
  () =>
  async (dispatch, getState, {serverClock, systemClock}) => {
    const {isVerified} = advanceClock(
      selectClock(getState()),
      systemClock.readClock(),
    );
    if (isVerified) {
      return;
    }
    const serverTimeMs = await serverClock.getServerTime().catch(() => null);
    if (serverTimeMs === null) {
      return;
    }
    const responseReading = systemClock.readClock();
    await dispatch(
      syncEnforcement((transaction, clock) =>
        anchorClock(transaction, clock, {serverTimeMs, responseReading}),
      ),
    );
  };

const TIME_DEPENDENT_SELECTORS = [
  selectToday,
  selectIsTimeVerified,
  selectIsStrictModeActive,
  state => selectOverrideRemainingSeconds(state) > 0,
];

/** Updates the countdowns, and syncs when a deadline or midnight has passed. */
export const tickClock =
  () =>
  async (dispatch, getState, {systemClock}) => {
    const previousState = getState();
    dispatch(clockRead(systemClock.readClock()));
    const hasChanged = selectValue =>
      selectValue(previousState) !== selectValue(getState());
    if (TIME_DEPENDENT_SELECTORS.some(hasChanged)) {
      await dispatch(syncEnforcement());
      await dispatch(verifyClock());
    }
  };
