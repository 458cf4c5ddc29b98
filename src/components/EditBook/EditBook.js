import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import BookFields from 'common/BookForm/BookFields';
import BookPreview from 'common/BookForm/BookPreview';
import useBookForm from 'common/BookForm/useBookForm';
import Button from 'common/Button/Button';
import DiscardConfirmation from 'common/DiscardConfirmation/DiscardConfirmation';
import Header from 'common/Header/Header';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import Screen from 'common/Screen/Screen';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {selectBooks} from 'store/books/booksSelectors';
import {editBook} from 'store/books/booksThunks';
import DeleteBookRow from './DeleteBookRow';

const text = strings.books;

/** Edits or deletes the book that has `route.params.bookId`. */
const EditBook = ({navigation, route}) => {
  const dispatch = useDispatch();
  const books = useSelector(selectBooks);
  // The screen renders once more after its book is deleted from the store.
  const [book] = useState(books.find(({id}) => id === route.params.bookId));
  const form = useBookForm({title: book.title, author: book.author ?? ''});
  const [isFinished, setIsFinished] = useState(false);

  // Navigation waits for the render that turns DiscardConfirmation off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const finishEditing = message => {
    showToast({type: 'success', message});
    setIsFinished(true);
  };

  const [saveBook, isSaving] = useAsyncAction(async values => {
    await dispatch(editBook(book.id, values));
    finishEditing(text.edit.saved);
  });

  const submitForm = () => form.submitValues(saveBook);

  return (
    <Screen
      header={<Header title={text.edit.title} onBack={navigation.goBack} />}
      footer={
        <Button
          label={strings.common.save}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }>
      <BookPreview title={form.values.title} coverUrl={book.coverUrl} />
      <BookFields form={form} onSubmit={submitForm} />
      <ListSection title={text.edit.details}>
        <ListRow
          icon="book-open-page-variant-outline"
          title={text.formatPagesLogged(book.pageCount)}
          subtitle={book.isbn && text.edit.formatIsbn(book.isbn)}
        />
        <DeleteBookRow
          book={book}
          onDeleted={() => finishEditing(text.edit.deleted)}
        />
      </ListSection>
      <DiscardConfirmation
        hasChanges={form.isEdited && !isFinished}
        message={text.form.discardMessage}
      />
    </Screen>
  );
};

export default EditBook;
