import AppError from './AppError';
import {countCharacters, normalizeText} from './text';

export const MAX_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 200;
export const FREE_BOOK_COUNT = 1;

/** Returns an error code for each invalid field. */
export const validateBook = ({title, author}) => {
  const errorCodes = {};
  const titleLength = countCharacters(title);
  if (titleLength === 0) {
    errorCodes.title = 'titleRequired';
  }
  if (titleLength > MAX_TITLE_LENGTH) {
    errorCodes.title = 'titleTooLong';
  }
  if (countCharacters(author ?? '') > MAX_AUTHOR_LENGTH) {
    errorCodes.author = 'authorTooLong';
  }
  return errorCodes;
};

export const parseBook = ({title, author}) => {
  const [errorCode] = Object.values(validateBook({title, author}));
  if (errorCode) {
    throw new AppError(errorCode, `Book validation failed with ${errorCode}`);
  }
  return {
    title: normalizeText(title),
    author: normalizeText(author ?? '') || null,
  };
};

export const canAddBook = (bookCount, isPremium) =>
  isPremium || bookCount < FREE_BOOK_COUNT;

/** `books` is ordered from the most recently used. */
export const getScannableBooks = (books, isPremium) =>
  isPremium ? books : books.slice(0, FREE_BOOK_COUNT);

export const assertBookScannable = (bookId, books, isPremium) => {
  const hasBookId = book => book.id === bookId;
  if (!books.some(hasBookId)) {
    throw new AppError('bookNotFound', `No book has bookId ${bookId}`);
  }
  if (!getScannableBooks(books, isPremium).some(hasBookId)) {
    throw new AppError('premiumRequired', `bookId ${bookId} requires premium`);
  }
};
