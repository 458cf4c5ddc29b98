import {isCapitalized, isCapitalizedMidSentence} from '../../words';
import {
  DETERMINERS,
  LOCATIVE_PREPOSITIONS,
  SPEECH_VERBS,
  TITLES,
} from './grammarWords';
import {getNounCategory} from './nounCategories';

const CALENDAR_NAME_PATTERN =
  /^(?:\w+day|january|february|march|april|august|\w+[mo]ber|christmas|easter)$/;
// Plural even without a determiner, as in "Frenchmen" or "Italians".
const DEMONYM_PATTERN = /(?:[cs]hmen|ians|icans|ites)$/;

const hasTitle = ({previous}) =>
  TITLES.has((previous.text === '.' ? previous.previous : previous).normalized);

const followsLocativePreposition = ({previous}) =>
  LOCATIVE_PREPOSITIONS.has(previous.normalized);

const isUsedAsPerson = (token, getTag) =>
  hasTitle(token) ||
  SPEECH_VERBS.has(token.previous.normalized) ||
  (['VERB', 'AUX'].includes(getTag(token.next)) &&
    !followsLocativePreposition(token));

const getForm = (token, occurrences, getTag) => {
  if (hasTitle(token)) {
    return 'titledName';
  }
  if (DEMONYM_PATTERN.test(token.text)) {
    return 'pluralName';
  }
  if (DETERMINERS.has(token.previous.normalized)) {
    return token.text.endsWith('s') ? 'pluralName' : 'determinedName';
  }
  const isPlace =
    occurrences.some(followsLocativePreposition) &&
    !occurrences.some(occurrence => isUsedAsPerson(occurrence, getTag));
  return isPlace ? 'placeName' : 'personName';
};

// Half of "New York", or the adjective in "Spanish ships", is no name alone.
const isPartOfPhrase = ({previous, next}, getTag) =>
  (next.isWord && next.text !== 'I' && isCapitalized(next.text)) ||
  ['NOUN', 'ADJ'].includes(getTag(next)) ||
  getTag(previous) === 'ADJ' ||
  (previous.isWord &&
    !TITLES.has(previous.normalized) &&
    (getTag(previous) === 'PROPN' || isCapitalizedMidSentence(previous)));

const isName = (token, occurrences, getTag) =>
  getTag(token) === 'PROPN' &&
  (hasTitle(token) || occurrences.some(isCapitalizedMidSentence)) &&
  getNounCategory(token.normalized) !== 'abstract' &&
  !CALENDAR_NAME_PATTERN.test(token.normalized) &&
  !/^an?$/.test(token.previous.normalized) &&
  !isPartOfPhrase(token, getTag);

/** Maps each token of `words` that is a name to its noun properties. */
export const parseNames = (words, getTag) => {
  const capitalizedWords = words.filter(({text}) => isCapitalized(text));
  const names = new Map();
  for (const token of capitalizedWords) {
    const occurrences = capitalizedWords.filter(
      ({text}) => text === token.text,
    );
    if (isName(token, occurrences, getTag)) {
      const form = getForm(token, occurrences, getTag);
      names.set(token, {
        blankForm: form,
        forms: [form],
        category: 'name',
        contextHintCount: 0,
      });
    }
  }
  return names;
};
