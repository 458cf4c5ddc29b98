import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import BookCover from 'common/BookCover/BookCover';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import strings from 'localization/strings';
import {ROUTE_ADD_BOOK, ROUTE_BOOKS} from 'navigation/routes';
import {selectCurrentBook} from 'store/books/booksSelectors';

const BookCard = () => {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const book = useSelector(selectCurrentBook);

  if (!book) {
    return (
      <ListSection>
        <ListRow
          icon="book-plus-outline"
          tone="accent"
          title={strings.home.addBookTitle}
          subtitle={strings.home.addBookMessage}
          onPress={() => navigation.navigate(ROUTE_ADD_BOOK)}
        />
      </ListSection>
    );
  }
  const details = strings.home.formatBookDetails(book);

  return (
    <ListSection>
      <ListRow
        aria-label={strings.home.formatBookLabel(book.title, details)}
        left={<BookCover title={book.title} coverUrl={book.coverUrl} />}
        title={book.title}
        subtitle={details}
        numberOfLines={Math.ceil(fontScale)}
        onPress={() => navigation.navigate(ROUTE_BOOKS)}
      />
    </ListSection>
  );
};

export default BookCard;
