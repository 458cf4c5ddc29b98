import {MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH} from 'domain/book';
import {MAX_COMPANION_NAME_LENGTH} from 'domain/companion';
import {OVERRIDE_PHRASE} from 'domain/override';
import {MAX_PAGES_PER_DAY} from 'domain/scan';
import {MAX_DAILY_GOAL_PAGES, MIN_DAILY_GOAL_PAGES} from 'domain/streak';

/** Keyed by AppError code. */
export default {
  unknown: 'Something went wrong. Please try again.',
  storageFailed: "Couldn't save that. Free up some space and try again.",
  databaseTooNew: 'Update Foxleaf to open your reading history.',

  offline: "You're offline. Connect and try again.",
  serverUnreachable: "Couldn't connect. Please try again.",
  rateLimited: 'Too many tries. Wait a little and try again.',
  invalidSession: 'Please sign in again.',
  invalidEmail: "That doesn't look like an email address.",
  invalidCode: "That code isn't right. Check it and try again.",
  codeExpired: 'That code has expired. Send a new one.',
  invalidToken: "Couldn't sign you in. Please try again.",
  providerFailed: "Couldn't sign you in. Please try again.",

  premiumRequired: "That's part of Foxleaf Premium.",
  storeFailed: "The store couldn't finish that. Please try again.",
  storeTimeout: 'The store took too long to answer. Please try again.',
  invalidReceipt: "Couldn't confirm that purchase. Try restoring it.",
  purchaseOwnedByAnotherAccount:
    'That subscription is on another account. Restore it to move it here.',

  recognitionFailed: "Couldn't read that photo. Please try again.",
  tooLittleText: "Couldn't read enough text – fill the frame with one page",
  tooMuchText: "That's too much text for one page",
  tooLittleProse: 'Try a page with more prose.',
  duplicatePage: 'Already scanned',
  cooldownActive: 'Take a moment with the next page first.',
  pageLimitReached: `You've earned all ${MAX_PAGES_PER_DAY} pages for today.`,

  selectionEmpty: 'Choose at least one app or category.',
  selectionReduced:
    "Strict Mode is on, so apps can be added but not removed. Your list hasn't changed.",
  strictModeActive: 'Overrides are off during Strict Mode.',
  overrideRunning: 'An override is already running.',
  overrideLimitReached: "You've used all of today's overrides.",
  overridePhraseMismatch: `Type "${OVERRIDE_PHRASE}" to continue.`,
  unlockFailed: "Couldn't unlock your apps. No override was used.",

  bookNotFound: 'That book was deleted. Choose another one.',
  titleRequired: "Enter the book's title.",
  titleTooLong: `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
  authorTooLong: `Keep the author to ${MAX_AUTHOR_LENGTH} characters.`,
  companionNameRequired: 'Give your fox a name.',
  companionNameTooLong: `Keep the name to ${MAX_COMPANION_NAME_LENGTH} characters.`,
  dailyGoalInvalid: `Choose ${MIN_DAILY_GOAL_PAGES} to ${MAX_DAILY_GOAL_PAGES} pages.`,
};
