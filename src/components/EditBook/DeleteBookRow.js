import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import ConfirmationSheet from 'common/ConfirmationSheet/ConfirmationSheet';
import ListRow from 'common/ListRow/ListRow';
import useAsyncAction from 'hooks/useAsyncAction';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {deleteBook} from 'store/books/booksThunks';

const text = strings.books.edit;

const DeleteBookRow = ({book, onDeleted}) => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState(null);

  const openConfirmation = () => {
    Keyboard.dismiss();
    setError(null);
    setIsConfirming(true);
  };

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteBook(book.id));
    setIsConfirming(false);
    onDeleted();
  }, setError);

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={text.deleteBook}
        hasChevron={false}
        onPress={openConfirmation}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        icon="book-remove-outline"
        title={text.deleteTitle}
        message={text.formatDeleteMessage(book.title)}
        error={error && getErrorMessage(error)}
        confirmLabel={strings.common.delete}
        cancelLabel={text.keepBook}
        isLoading={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteBookRow;
