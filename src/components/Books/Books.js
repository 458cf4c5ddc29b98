import {useSelector} from 'react-redux';
import BookScene from 'common/BookScene/BookScene';
import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import StateMessage from 'common/StateMessage/StateMessage';
import strings from 'localization/strings';
import {ROUTE_ADD_BOOK} from 'navigation/routes';
import {selectCurrentBook} from 'store/books/booksSelectors';
import BookList from './BookList';

const text = strings.books;

const Books = ({navigation}) => {
  const currentBook = useSelector(selectCurrentBook);
  const isEmpty = currentBook === null;

  return (
    <Screen
      testID="Books"
      isScrollable={isEmpty}
      hasPadding={isEmpty}
      header={<Header title={text.title} onBack={navigation.goBack} />}
      footer={
        <Button
          icon="plus"
          label={text.addBook}
          onPress={() => navigation.navigate(ROUTE_ADD_BOOK)}
        />
      }>
      {isEmpty ? (
        <StateMessage
          illustration={<BookScene />}
          title={text.emptyTitle}
          message={text.emptyMessage}
        />
      ) : (
        <BookList currentBook={currentBook} />
      )}
    </Screen>
  );
};

export default Books;
