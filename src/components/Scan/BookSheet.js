import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import BookCover from 'common/BookCover/BookCover';
import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import Sheet from 'common/Sheet/Sheet';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {ROUTE_ADD_BOOK, ROUTE_PAYWALL} from 'navigation/routes';
import {selectBooks, selectScannableBooks} from 'store/books/booksSelectors';
import {changeCurrentBook} from 'store/books/booksThunks';

const BookRow = ({book, isCurrent, isScannable, onPress}) => {
  const radioIcon = isCurrent ? 'check-circle' : 'circle-outline';

  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      left={
        <BookCover title={book.title} coverUrl={book.coverUrl} width={36} />
      }
      title={book.title}
      subtitle={isScannable ? book.author : strings.scan.premiumRequired}
      numberOfLines={2}
      right={
        <Icon
          name={isScannable ? radioIcon : 'lock-outline'}
          color={isCurrent ? 'accent' : 'textMuted'}
        />
      }
      onPress={onPress}
    />
  );
};

const BookSheet = ({isVisible, currentBookId, onClose}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const books = useSelector(selectBooks);
  const scannableBooks = useSelector(selectScannableBooks);

  const [chooseBook] = useAsyncAction(async book => {
    onClose();
    if (scannableBooks.includes(book)) {
      await dispatch(changeCurrentBook(book.id));
    } else {
      navigation.navigate(ROUTE_PAYWALL, {reason: 'books'});
    }
  });

  const handleAddBook = () => {
    onClose();
    navigation.navigate(ROUTE_ADD_BOOK);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={strings.scan.chooseBook}
      onClose={onClose}>
      <ListSection>
        {books.map(book => (
          <BookRow
            key={book.id}
            book={book}
            isCurrent={book.id === currentBookId}
            isScannable={scannableBooks.includes(book)}
            onPress={() => chooseBook(book)}
          />
        ))}
        <ListRow
          icon="plus"
          tone="accent"
          title={strings.scan.addBook}
          onPress={handleAddBook}
        />
      </ListSection>
    </Sheet>
  );
};

export default BookSheet;
