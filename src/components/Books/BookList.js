import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import BookScene from 'common/BookScene/BookScene';
import useAsyncAction from 'hooks/useAsyncAction';
import useIsShortWindow from 'hooks/useIsShortWindow';
import {ROUTE_EDIT_BOOK, ROUTE_PAYWALL} from 'navigation/routes';
import {selectBooks, selectScannableBooks} from 'store/books/booksSelectors';
import {changeCurrentBook} from 'store/books/booksThunks';
import BookRow from './BookRow';
import ListFooter from './ListFooter';
import useStyles from './styles';

const getBookId = book => book.id;

const BookList = ({currentBook}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const books = useSelector(selectBooks);
  const scannableBooks = useSelector(selectScannableBooks);
  const listRef = useRef(null);

  // A book moves to the top when it becomes the current one.
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: true});
  }, [currentBook.id]);

  const getBookStatus = book => {
    if (book.id === currentBook.id) {
      return 'current';
    }
    return scannableBooks.includes(book) ? 'available' : 'locked';
  };

  const openPaywall = () =>
    navigation.navigate(ROUTE_PAYWALL, {reason: 'books'});

  const openEditBook = book =>
    navigation.navigate(ROUTE_EDIT_BOOK, {bookId: book.id});

  const [switchBook] = useAsyncAction(book =>
    dispatch(changeCurrentBook(book.id)),
  );

  const pressHandlers = {
    current: openEditBook,
    available: switchBook,
    locked: openPaywall,
  };

  const renderBook = ({item: book}) => {
    const status = getBookStatus(book);
    return (
      <BookRow
        book={book}
        status={status}
        onChoose={pressHandlers[status]}
        onEdit={openEditBook}
      />
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={books}
      renderItem={renderBook}
      keyExtractor={getBookId}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        isShortWindow ? null : (
          <BookScene
            title={currentBook.title}
            coverUrl={currentBook.coverUrl}
          />
        )
      }
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponent={
        <ListFooter bookCount={books.length} onUpgrade={openPaywall} />
      }
    />
  );
};

export default BookList;
