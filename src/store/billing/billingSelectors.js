import {hasPremium} from 'domain/entitlement';

export const selectIsPremium = state =>
  hasPremium(state.auth.user, state.clock);

export const selectPremiumExpiresAt = state =>
  state.auth.user?.premiumExpiresAt ?? null;
