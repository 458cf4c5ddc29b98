import {useEffect, useState} from 'react';
import BookFields from 'common/BookForm/BookFields';
import BookPreview from 'common/BookForm/BookPreview';
import useBookForm from 'common/BookForm/useBookForm';
import Button from 'common/Button/Button';
import DiscardConfirmation from 'common/DiscardConfirmation/DiscardConfirmation';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import strings from 'localization/strings';
import FallbackBanner, {isFallbackStatus} from './FallbackBanner';
import parseQuery from './parseQuery';
import QueryField from './QueryField';
import SearchContent from './SearchContent';
import useBookAddition from './useBookAddition';
import useBookSearch from './useBookSearch';

const text = strings.books;

/**
 * `route.params.nextRoute` replaces this screen after saving. IsbnScan returns
 * with `scannedIsbn`, and the Paywall with `replacedBookId`.
 */
const AddBook = ({navigation, route}) => {
  const {nextRoute, replacedBookId, scannedIsbn} = route.params ?? {};
  const [queryText, setQueryText] = useState('');
  const [isManual, setIsManual] = useState(false);
  // Results that arrive while the user is in the fallback form must not replace it.
  const [isFormInUse, setIsFormInUse] = useState(false);
  const query = parseQuery(queryText);
  const search = useBookSearch(query);
  const form = useBookForm({title: query.title ?? '', author: ''});
  const {chooseBook, isSaving, isSaved} = useBookAddition({
    nextRoute,
    replacedBookId,
  });
  const isFallback = !isManual && isFallbackStatus(search.status);
  const hasForm = isManual || isFallback || isFormInUse;
  const hasUnsavedText = form.isEdited || (hasForm && form.values.title !== '');

  useEffect(() => {
    if (scannedIsbn) {
      setQueryText(scannedIsbn);
      navigation.setParams({scannedIsbn: undefined});
    }
  }, [navigation, scannedIsbn]);

  const startSearch = newQueryText => {
    setQueryText(newQueryText);
    setIsManual(false);
    setIsFormInUse(false);
  };

  const submitForm = () =>
    form.submitValues(values => chooseBook({...values, isbn: query.isbn}));

  return (
    <Screen
      testID="AddBook"
      header={<Header title={text.addBook} onBack={navigation.goBack} />}
      footer={
        hasForm ? (
          <Button
            label={text.form.saveBook}
            isLoading={isSaving}
            onPress={submitForm}
          />
        ) : null
      }>
      {isManual ? null : (
        <QueryField
          value={queryText}
          isbnErrorCode={query.errorCode}
          isSearching={search.isSearching}
          onChangeText={startSearch}
        />
      )}
      {isManual ? <BookPreview title={form.values.title} /> : null}
      {isFallback ? <FallbackBanner search={search} /> : null}
      {hasForm ? (
        <BookFields
          form={form}
          autoFocus={isManual}
          onFocus={() => setIsFormInUse(true)}
          onSubmit={submitForm}
        />
      ) : (
        <SearchContent
          search={search}
          onChoose={chooseBook}
          onEnterManually={() => setIsManual(true)}
        />
      )}
      {hasForm && !isFallback ? (
        <Button
          variant="text"
          icon="magnify"
          label={text.search.returnToSearch}
          onPress={() => startSearch(queryText)}
        />
      ) : null}
      <DiscardConfirmation
        hasChanges={hasUnsavedText && !isSaved}
        message={text.form.discardMessage}
      />
    </Screen>
  );
};

export default AddBook;
