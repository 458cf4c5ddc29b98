import {createSelector} from '@reduxjs/toolkit';
import {canAddBook, getScannableBooks} from 'domain/book';
import {selectIsPremium} from 'store/billing/billingSelectors';

/** Ordered from the most recently used. */
export const selectBooks = state => state.books;

export const selectCurrentBook = state => state.books[0] ?? null;

export const selectScannableBooks = createSelector(
  [selectBooks, selectIsPremium],
  getScannableBooks,
);

export const selectCanAddBook = state =>
  canAddBook(state.books.length, selectIsPremium(state));
