import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {ROUTE_PAYWALL} from 'navigation/routes';
import {selectCanAddBook} from 'store/books/booksSelectors';
import {addBook} from 'store/books/booksThunks';

/** Saves the chosen book and leaves the screen. At the free limit, the Paywall opens first. */
const useBookAddition = ({nextRoute, replacedBookId}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canAddBook = useSelector(selectCanAddBook);
  const deferredBookRef = useRef(null);
  const [isSaved, setIsSaved] = useState(false);

  const [saveBook, isSaving] = useAsyncAction(async book => {
    await dispatch(addBook(book, {replacedBookId}));
    showToast({type: 'success', message: strings.books.form.added});
    setIsSaved(true);
  });
  const canSaveBook = canAddBook || Boolean(replacedBookId);

  useFocusEffect(
    useCallback(() => {
      const deferredBook = deferredBookRef.current;
      deferredBookRef.current = null;
      if (deferredBook && canSaveBook) {
        saveBook(deferredBook);
      }
    }, [canSaveBook, saveBook]),
  );

  // Navigation waits for the render that turns DiscardConfirmation off.
  useEffect(() => {
    if (isSaved && nextRoute) {
      navigation.replace(nextRoute);
    } else if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation, nextRoute]);

  const chooseBook = book => {
    // The screen still receives taps during its closing transition.
    if (isSaved) {
      return;
    }
    Keyboard.dismiss();
    if (canSaveBook) {
      saveBook(book);
    } else {
      deferredBookRef.current = book;
      navigation.navigate(ROUTE_PAYWALL, {reason: 'addBook'});
    }
  };

  return {chooseBook, isSaving, isSaved};
};

export default useBookAddition;
