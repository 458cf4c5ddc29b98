import pluralize from 'localization/pluralize';
import common from './common';

export default {
  title: 'Books',
  addBook: 'Add a book',
  emptyTitle: "Add the book you're reading.",
  emptyMessage: 'Any printed book works, and every page earns you time.',
  current: 'Reading now',
  locked: 'Needs Premium',
  switchHint: 'Tap a book to make it your current one.',
  upgradeTitle: 'Reading more than one?',
  upgradeMessage: 'Premium has room for all your books',
  lapsedTitle: 'Your books are all still here',
  lapsedMessage: 'Get Premium to scan more than one',
  formatPagesLogged: count =>
    count === 0 ? 'No pages yet' : `${common.formatPages(count)} logged`,
  formatEditLabel: title => `Edit ${title}`,

  search: {
    label: 'Title, author or ISBN',
    placeholder: 'Search for your book',
    clear: 'Clear search',
    searching: 'Searching',
    scanIsbn: 'Scan the ISBN',
    scanIsbnHint: 'From the back cover',
    enterManually: 'Type it in yourself',
    enterManuallyHint: 'All it needs is a title',
    returnToSearch: 'Search instead',
    alreadyAdded: 'Added',
    formatResultCount: count => `${pluralize(count, 'book', 'books')} found`,
    formatAddLabel: ({title, author}) =>
      author ? `Add ${title} by ${author}` : `Add ${title}`,
    /** Keyed by the error code of parseIsbn. */
    isbnErrors: {
      wrongCheckDigit:
        "That ISBN's check digit (the last one) doesn't match. Look for a typo.",
      wrongFormat: 'An ISBN has 10 digits, or 13 that start with 978 or 979.',
    },
    /** Keyed by search status. */
    fallbackTitles: {
      offline: "You're offline",
      failed: "Couldn't search right now",
      notFound: "Couldn't find that book",
      tooLong: "That's too long to search for",
    },
    fallbackMessage: 'You can still add it below.',
  },

  form: {
    title: 'Title',
    titlePlaceholder: 'As it is on the cover',
    author: 'Author (optional)',
    authorPlaceholder: 'Who wrote it?',
    saveBook: 'Save book',
    added: 'Book added',
    discardMessage: "What you typed hasn't been saved.",
  },

  edit: {
    title: 'Edit book',
    details: 'This book',
    saved: 'Book updated',
    deleteBook: 'Delete book',
    deleteTitle: 'Delete this book?',
    formatDeleteMessage: title =>
      `“${title}” leaves your list. You keep the minutes you earned, and its pages still count.`,
    keepBook: 'Keep book',
    deleted: 'Book deleted',
    formatIsbn: isbn => `ISBN ${isbn}`,
  },

  isbnScan: {
    title: 'Scan the ISBN',
    hint: 'Frame the barcode on the back cover',
    busy: 'Looking for the ISBN…',
    notFoundTitle: "Couldn't find an ISBN",
    tip: 'Move closer to the barcode, in good light. It may also be on the copyright page.',
  },
};
