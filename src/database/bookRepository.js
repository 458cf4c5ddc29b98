/** Returns the undeleted books, the most recently used first. */
export const listBooks = transaction =>
  transaction.execute(
    `SELECT id, title, author, isbn, cover_url AS coverUrl, page_count AS pageCount
     FROM books WHERE deleted_at IS NULL ORDER BY last_use_number DESC`,
  );

// A counter orders the books, because timestamps follow a changed date.
export const markBookUsed = (transaction, bookId) =>
  transaction.execute(
    `UPDATE books SET last_use_number = (SELECT MAX(last_use_number) + 1 FROM books)
     WHERE id = ?`,
    [bookId],
  );

export const insertBook = (transaction, book) =>
  transaction.execute(
    `INSERT INTO books (id, title, author, isbn, cover_url, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      book.id,
      book.title,
      book.author,
      book.isbn,
      book.coverUrl,
      book.createdAt,
    ],
  );

export const updateBookDetails = (transaction, bookId, {title, author}) =>
  transaction.execute('UPDATE books SET title = ?, author = ? WHERE id = ?', [
    title,
    author,
    bookId,
  ]);

export const markBookDeleted = (transaction, bookId, deletedAt) =>
  transaction.execute('UPDATE books SET deleted_at = ? WHERE id = ?', [
    deletedAt,
    bookId,
  ]);

export const addBookPages = (transaction, bookId, pageCount) =>
  transaction.execute(
    'UPDATE books SET page_count = page_count + ? WHERE id = ?',
    [pageCount, bookId],
  );
