import {v4 as createUuid} from 'uuid';
import {
  insertBook,
  listBooks,
  markBookDeleted,
  markBookUsed,
  updateBookDetails,
} from 'database/bookRepository';
import AppError from 'domain/AppError';
import {canAddBook, parseBook} from 'domain/book';
import {getEstimatedTime} from 'domain/trustedClock';
import {readIsPremium} from 'store/billing/billingOperations';
import {commitChange} from 'store/snapshot';
import {setCurrentBook} from './booksOperations';

/**
 * Adds a book, makes it the current one, and resolves with its id. With
 * `replacedBookId` that book is deleted in the same transaction, which needs no
 * premium because the number of books stays the same.
 */
export const addBook = (
  {title, author, isbn = null, coverUrl = null},
  {replacedBookId} = {},
) =>
  commitChange(async (transaction, clock) => {
    const details = parseBook({title, author});
    const createdAt = getEstimatedTime(clock);
    const books = await listBooks(transaction);
    const isPremium = await readIsPremium(transaction, clock);

    if (books.some(book => book.id === replacedBookId)) {
      await markBookDeleted(transaction, replacedBookId, createdAt);
    } else if (!canAddBook(books.length, isPremium)) {
      throw new AppError(
        'premiumRequired',
        `Adding to bookCount ${books.length} requires premium`,
      );
    }
    const id = createUuid();
    await insertBook(transaction, {id, ...details, isbn, coverUrl, createdAt});
    await markBookUsed(transaction, id);
    return id;
  });

export const editBook = (bookId, {title, author}) =>
  commitChange(transaction =>
    updateBookDetails(transaction, bookId, parseBook({title, author})),
  );

/** Keeps the book's scans and credits. */
export const deleteBook = bookId =>
  commitChange((transaction, clock) =>
    markBookDeleted(transaction, bookId, getEstimatedTime(clock)),
  );

export const changeCurrentBook = bookId =>
  commitChange((transaction, clock) =>
    setCurrentBook(transaction, clock, bookId),
  );
