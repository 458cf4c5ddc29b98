import {listCreditedScans} from 'database/scanRepository';

export const HISTORY_PAGE_SIZE = 50;

/** Resolves with the credited scans after `cursor`, the last scan of the previous page. */
export const loadHistoryPage =
  cursor =>
  (dispatch, getState, {database}) =>
    database.runTransaction(transaction =>
      listCreditedScans(transaction, {cursor, limit: HISTORY_PAGE_SIZE}),
    );
