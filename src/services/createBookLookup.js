/** Creates the `bookLookup` service. A book is {title, author, isbn, coverUrl}. */
const createBookLookup = api => ({
  searchByTitle: query => api.searchBooks({query}).then(({books}) => books),
  /** Resolves with null if the catalog lacks `isbn`. */
  findByIsbn: isbn => api.lookUpBook({isbn}).then(({book}) => book),
});

export default createBookLookup;
