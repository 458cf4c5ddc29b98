const BOOKS = [
  ['Pride and Prejudice', 'Jane Austen', '9780141439518'],
  ['Treasure Island', 'Robert Louis Stevenson', '9780141321004'],
  ['The Island of Doctor Moreau', 'H. G. Wells', '9780141441023'],
  ['Jane Eyre', 'Charlotte Brontë', '9780141441146'],
  ['Frankenstein', 'Mary Shelley', '9780141439471'],
  ['Great Expectations', 'Charles Dickens', '9780141439563'],
  ['The Secret Garden', 'Frances Hodgson Burnett', '9780141321066'],
  ['The Time Machine', 'H. G. Wells', '9780141439976'],
].map(([title, author, isbn]) => ({title, author, isbn, coverUrl: null}));

const matchesQuery = ({title, author}, query) =>
  query
    .toLowerCase()
    .split(/\s+/)
    .every(word => `${title} ${author}`.toLowerCase().includes(word));

const createBookLookup = ({network}) => ({
  searchByTitle: async query => {
    await network.assertServerReachable();
    return BOOKS.filter(book => matchesQuery(book, query));
  },
  findByIsbn: async isbn => {
    await network.assertServerReachable();
    return BOOKS.find(book => book.isbn === isbn) ?? null;
  },
});

export default createBookLookup;
