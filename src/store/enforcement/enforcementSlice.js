import {createReducer} from '@reduxjs/toolkit';
import {snapshotLoaded} from 'store/snapshot';

const initialState = {
  authorizationStatus: 'notDetermined',
  isMonitoring: false,
  isShielded: true,
  // On the provenTimeMs timeline.
  overrideEndsAt: 0,
  hasSyncFailed: false,
};

export default createReducer(initialState, builder =>
  builder.addCase(snapshotLoaded, (state, {payload: {enforcement, clock}}) => {
    if (!enforcement) {
      return state;
    }
    const {status, isPolicyApplied} = enforcement;
    if (!status) {
      return {...state, hasSyncFailed: true};
    }
    return {
      authorizationStatus: status.authorizationStatus,
      isMonitoring: status.isMonitoring,
      isShielded: status.isShielded,
      overrideEndsAt:
        clock.provenTimeMs + status.overrideRemainingSeconds * 1000,
      hasSyncFailed: !isPolicyApplied,
    };
  }),
);
