import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {PREMIUM_CHART_DAY_COUNT} from 'domain/entitlement';
import {STRICT_DAY_COUNTS} from 'domain/strictMode';

const MAX_BUTTON_TITLE_LENGTH = 20;
const PERIODS = {monthly: 'a month', yearly: 'a year'};
const STORE_NAMES = {appStore: 'the App Store', playStore: 'Google Play'};

const truncateTitle = title => {
  const graphemes = [...splitGraphemes(title)];
  return graphemes.length > MAX_BUTTON_TITLE_LENGTH
    ? `${graphemes.slice(0, MAX_BUTTON_TITLE_LENGTH).join('').trimEnd()}…`
    : title;
};

export default {
  title: 'Premium',
  storeNames: STORE_NAMES,
  headlines: {
    general: 'Keep the habit growing',
    strictMode: 'Lock in for longer',
    books: 'Read all your books',
    addBook: 'Room for every book',
    charts: 'See your whole month',
  },
  freeNote: 'Blocking and earning stay free.',
  benefits: {
    books: 'Unlimited\nbooks',
    strictMode: `${Math.max(...STRICT_DAY_COUNTS)}-day\nStrict Mode`,
    charts: `${PREMIUM_CHART_DAY_COUNT}-day\ncharts`,
  },

  plans: 'Plans',
  planNames: {monthly: 'Monthly', yearly: 'Yearly'},
  periods: PERIODS,
  formatSaving: percentage => `Save ${percentage}%`,
  plansLoading: 'Loading prices',
  plansFailed: "Couldn't load the prices.",
  plansOffline: "Prices appear when you're back online.",

  subscribe: 'Subscribe',
  awaitingPrices: 'Available once the prices load.',
  formatRenewal: ({id, displayPrice}) =>
    `Renews at ${displayPrice} ${PERIODS[id]}. Cancel anytime.`,
  formatTerms: store =>
    `Renews automatically unless you cancel in ${STORE_NAMES[store]} at least 24 hours before renewal.`,
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  formatReplaceBook: title => `Replace ${truncateTitle(title)} instead`,

  offline: "You're offline. Connect to subscribe or restore.",
  cancelled: "Purchase cancelled. You weren't charged.",
  nothingToRestore: 'No subscription found to restore.',
  activated: 'Premium is on. Happy reading!',
  pendingTitle: 'Almost there',
  pendingMessage:
    "Your purchase is waiting to be confirmed. Premium turns on by itself once it is, so there's no need to buy again.",
};
