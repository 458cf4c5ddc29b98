import {MAX_DAILY_GOAL_PAGES, MIN_DAILY_GOAL_PAGES} from 'domain/streak';

/** Returns the whole number in `text`, or 0 if it holds anything else. */
export const parseGoal = text => {
  // NFKC converts the full-width digits of East Asian keyboards.
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : 0;
};

export const clampGoal = pageCount =>
  Math.min(Math.max(pageCount, MIN_DAILY_GOAL_PAGES), MAX_DAILY_GOAL_PAGES);
