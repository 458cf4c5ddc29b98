import {useSelector} from 'react-redux';
import BookCover from 'common/BookCover/BookCover';
import IconTile from 'common/IconTile/IconTile';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/strings';
import {selectBooks} from 'store/books/booksSelectors';

const text = strings.books.search;

const ResultRow = ({book, isAdded, onPress}) => (
  <ListRow
    aria-label={isAdded ? undefined : text.formatAddLabel(book)}
    left={<BookCover title={book.title} coverUrl={book.coverUrl} />}
    title={book.title}
    subtitle={book.author}
    value={isAdded ? text.alreadyAdded : null}
    numberOfLines={3}
    right={isAdded ? null : <IconTile icon="plus" tone="accent" />}
    hasChevron={false}
    disabled={isAdded}
    onPress={onPress}
  />
);

const SearchResults = ({books, onChoose}) => {
  const addedIsbns = useSelector(selectBooks).map(book => book.isbn);
  const title = text.formatResultCount(books.length);
  useAnnouncement(title);

  return (
    <ListSection title={title}>
      {books.map((book, index) => (
        <ResultRow
          key={index}
          book={book}
          isAdded={Boolean(book.isbn) && addedIsbns.includes(book.isbn)}
          onPress={() => onChoose(book)}
        />
      ))}
    </ListSection>
  );
};

export default SearchResults;
