import {
  DETERMINERS,
  IDIOMS,
  IRREGULAR_PLURALS,
  MASS_NOUNS,
  NOUNS_IN_ING,
  UNINFORMATIVE_WORDS,
  VAGUE_NOUNS,
} from './grammarWords';
import {getNounCategory} from './nounCategories';
import {isKnownWord} from './spelling';

const MODIFIER_TAGS = ['ADJ', 'NOUN', 'PROPN', 'NUM'];
const VOWEL_SOUND_PATTERN = /^(?:[aio]|e(?!u)|u(?!ni|s[eau]|t[ei])|hono|heir)/;

const isPlural = word =>
  IRREGULAR_PLURALS.has(word) || /(?:[^sui]s|[^i]men)$/.test(word);

const isGerund = word => /[aeiouy].*ing$/.test(word) && !NOUNS_IN_ING.has(word);

const isDeterminer = ({normalized}) =>
  DETERMINERS.has(normalized) || normalized.endsWith("'s");

/** Returns the token before the noun and its modifiers. */
const skipModifiers = (token, getTag) => {
  let word = token.previous;
  while (!isDeterminer(word) && MODIFIER_TAGS.includes(getTag(word))) {
    word = word.previous;
  }
  return word;
};

const getForms = word => {
  if (isPlural(word)) {
    return ['plural'];
  }
  if (MASS_NOUNS.has(word) || word.endsWith('ness')) {
    return ['singular', 'mass'];
  }
  return ['singular', 'countable', VOWEL_SOUND_PATTERN.test(word) ? 'an' : 'a'];
};

const getBlankForm = (token, forms, phraseStart) => {
  if (forms.includes('plural')) {
    return 'plural';
  }
  if (/^an?$/.test(token.previous.normalized)) {
    return token.previous.normalized;
  }
  if (/^(?:an?|each|every|another|one)$/.test(phraseStart.normalized)) {
    return 'countable';
  }
  if (isDeterminer(phraseStart)) {
    return 'singular';
  }
  // A countable noun with no determiner is part of an idiom: "at length".
  return forms.includes('mass') ? 'mass' : null;
};

const isInIdiom = (token, phraseStart) => {
  const governor = isDeterminer(phraseStart)
    ? phraseStart.previous
    : phraseStart;
  return IDIOMS.has(`${governor.normalized} ${token.normalized}`);
};

const countContextHints = ({previous, next}) =>
  Number(!DETERMINERS.has(previous.normalized)) +
  Number(next.isWord && !UNINFORMATIVE_WORDS.has(next.normalized));

export const parseCommonNoun = (token, getTag) => {
  const word = token.normalized;
  if (
    getTag(token) !== 'NOUN' ||
    getTag(token.next) === 'NOUN' ||
    VAGUE_NOUNS.has(word) ||
    VAGUE_NOUNS.has(word.replace(/s$/, '')) ||
    isGerund(word) ||
    !isKnownWord(word)
  ) {
    return null;
  }
  const forms = getForms(word);
  const phraseStart = skipModifiers(token, getTag);
  const blankForm = getBlankForm(token, forms, phraseStart);
  if (!blankForm) {
    return null;
  }
  const isInCompound =
    getTag(token.previous) === 'NOUN' && !isDeterminer(token.previous);
  return {
    forms,
    blankForm: isInCompound || isInIdiom(token, phraseStart) ? null : blankForm,
    category: getNounCategory(word),
    contextHintCount: countContextHints(token),
  };
};
