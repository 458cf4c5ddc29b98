import {isCapitalized, isCapitalizedMidSentence} from '../../words';
import {DETERMINERS, LOCATIVE_PREPOSITIONS, TITLES} from './grammarWords';

const CALENDAR_NAME_PATTERN =
  /^(?:\w+day|january|february|march|april|august|\w+[mo]ber|christmas|easter)$/;

const getTitle = ({previous}) =>
  previous.text === '.' ? previous.previous : previous;

const getForm = token => {
  if (TITLES.has(getTitle(token).normalized)) {
    return 'titledName';
  }
  if (DETERMINERS.has(token.previous.normalized)) {
    return token.text.endsWith('s') ? 'pluralName' : 'determinedName';
  }
  return LOCATIVE_PREPOSITIONS.has(token.previous.normalized)
    ? 'placeName'
    : 'name';
};

// Half of "New York", or the adjective in "Spanish ships", is no name alone.
const isPartOfPhrase = ({previous, next}, getTag) =>
  (next.isWord && next.text !== 'I' && isCapitalized(next.text)) ||
  ['NOUN', 'ADJ'].includes(getTag(next)) ||
  getTag(previous) === 'ADJ' ||
  (previous.isWord &&
    !TITLES.has(previous.normalized) &&
    (getTag(previous) === 'PROPN' || isCapitalizedMidSentence(previous)));

/** `names` holds the words that the page capitalizes within a sentence. */
export const parseName = (token, getTag, names) => {
  const form = getForm(token);
  if (
    getTag(token) !== 'PROPN' ||
    !(names.has(token.text) || form === 'titledName') ||
    CALENDAR_NAME_PATTERN.test(token.normalized) ||
    isPartOfPhrase(token, getTag)
  ) {
    return null;
  }
  return {
    blankForm: form,
    forms: [form],
    category: 'name',
    contextHintCount: 0,
  };
};
