import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {ROUTE_ADD_BOOK} from 'navigation/routes';
import {selectCurrentBook} from 'store/books/booksSelectors';

/** Returns to Add Book, which saves its book in place of `replacedBookId`. */
const ReplaceBookButton = ({disabled}) => {
  const navigation = useNavigation();
  const currentBook = useSelector(selectCurrentBook);

  return (
    <Button
      variant="text"
      label={strings.paywall.formatReplaceBook(currentBook.title)}
      disabled={disabled}
      onPress={() =>
        navigation.popTo(
          ROUTE_ADD_BOOK,
          {replacedBookId: currentBook.id},
          {merge: true},
        )
      }
    />
  );
};

export default ReplaceBookButton;
