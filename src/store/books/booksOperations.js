import {listBooks, markBookUsed} from 'database/bookRepository';
import {assertBookScannable} from 'domain/book';
import {readIsPremium} from 'store/billing/billingOperations';

export const setCurrentBook = async (transaction, clock, bookId) => {
  assertBookScannable(
    bookId,
    await listBooks(transaction),
    await readIsPremium(transaction, clock),
  );
  await markBookUsed(transaction, bookId);
};
