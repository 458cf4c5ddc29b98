import AppError from 'domain/AppError';
import {selectCompanionName} from 'store/companion/companionSelectors';

export const selectLaunchStatus = state => state.app.launchStatus;

export const selectLaunchErrorCode = state => state.app.launchErrorCode;

export const selectIsOnline = state => state.app.isOnline;

export const selectIsForeground = state => state.app.isForeground;

/** Naming the companion is the last step of onboarding. */
export const selectIsOnboardingComplete = state =>
  selectCompanionName(state) !== null;

export const assertOnline = state => {
  if (!selectIsOnline(state)) {
    throw new AppError('offline', 'The network is disconnected');
  }
};
