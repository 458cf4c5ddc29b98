import app from './en/app';
import auth from './en/auth';
import blockedSet from './en/blockedSet';
import books from './en/books';
import common from './en/common';
import companion from './en/companion';
import errors from './en/errors';
import home from './en/home';
import notifications from './en/notifications';
import onboarding from './en/onboarding';
import override from './en/override';
import paywall from './en/paywall';
import progress from './en/progress';
import question from './en/question';
import scan from './en/scan';
import settings from './en/settings';
import strictMode from './en/strictMode';
import time from './en/time';

export default {
  app,
  auth,
  blockedSet,
  books,
  common,
  companion,
  errors,
  home,
  notifications,
  onboarding,
  override,
  paywall,
  progress,
  question,
  scan,
  settings,
  strictMode,
  time,
};
