import {useState} from 'react';
import {validateBook} from 'domain/book';
import {normalizeText} from 'domain/text';

/** Holds a title and an author. A field follows `defaultValues` until it is edited. */
const useBookForm = defaultValues => {
  const [editedValues, setEditedValues] = useState({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const values = {...defaultValues, ...editedValues};
  const errorCodes = validateBook(values);

  return {
    values,
    isEdited: Object.entries(editedValues).some(
      ([name, value]) => normalizeText(value) !== defaultValues[name],
    ),
    getErrorCode: name =>
      wasSubmitted || errorCodes[name] !== 'titleRequired'
        ? errorCodes[name]
        : undefined,
    setValue: (name, value) =>
      setEditedValues(previousValues => ({...previousValues, [name]: value})),
    submitValues: onValid => {
      setWasSubmitted(true);
      if (Object.keys(errorCodes).length === 0) {
        onValid(values);
      }
    },
  };
};

export default useBookForm;
