import {useRef, useState} from 'react';
import {validateBook} from 'domain/book';
import {normalizeText} from 'domain/text';

/** Holds a title and an author. A field follows `defaultValues` until it is edited. */
const useBookForm = defaultValues => {
  const [editedValues, setEditedValues] = useState({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputRefs = {title: useRef(null), author: useRef(null)};
  const values = {...defaultValues, ...editedValues};
  const errorCodes = validateBook(values);

  return {
    values,
    inputRefs,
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
      const [invalidName] = Object.keys(errorCodes);
      if (invalidName) {
        inputRefs[invalidName].current.focus();
      } else {
        onValid(values);
      }
    },
  };
};

export default useBookForm;
