import strings from './strings';

const getErrorMessage = error =>
  strings.errors[error.code] ?? strings.errors.unknown;

export default getErrorMessage;
