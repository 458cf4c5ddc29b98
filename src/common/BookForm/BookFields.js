import CharacterCount from 'common/CharacterCount/CharacterCount';
import TextField from 'common/TextField/TextField';
import {MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH} from 'domain/book';
import {countCharacters} from 'domain/text';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';

// The counter appears from this fraction of a field's limit.
const COUNTER_THRESHOLD = 0.8;

const text = strings.books.form;

const BookField = ({form, name, maxCount, ...props}) => {
  const value = form.values[name];
  const code = form.getErrorCode(name);
  const hasCounter = countCharacters(value) >= maxCount * COUNTER_THRESHOLD;

  return (
    <TextField
      ref={form.inputRefs[name]}
      value={value}
      error={code && getErrorMessage({code})}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={newValue => form.setValue(name, newValue)}
      right={
        hasCounter ? <CharacterCount text={value} maxCount={maxCount} /> : null
      }
      {...props}
    />
  );
};

/** `form` is the result of useBookForm. */
const BookFields = ({form, autoFocus = false, onFocus, onSubmit}) => (
  <>
    <BookField
      form={form}
      name="title"
      label={text.title}
      placeholder={text.titlePlaceholder}
      maxCount={MAX_TITLE_LENGTH}
      autoFocus={autoFocus}
      enterKeyHint="next"
      submitBehavior="submit"
      onFocus={onFocus}
      onSubmitEditing={() => form.inputRefs.author.current.focus()}
    />
    <BookField
      form={form}
      name="author"
      label={text.author}
      placeholder={text.authorPlaceholder}
      maxCount={MAX_AUTHOR_LENGTH}
      enterKeyHint="done"
      onFocus={onFocus}
      onSubmitEditing={onSubmit}
    />
  </>
);

export default BookFields;
