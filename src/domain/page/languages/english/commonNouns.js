import {
  DETERMINERS,
  FREQUENT_NOUNS,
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

const isPossessive = ({normalized}) =>
  /^(?:my|your|his|her|its|our|their|.*'s)$/.test(normalized);

const isDeterminer = token =>
  DETERMINERS.has(token.normalized) || isPossessive(token);

const endsCompound = ({previous}, getTag) =>
  getTag(previous) === 'NOUN' && !isPossessive(previous);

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
  const isSimile = ['as', 'like'].includes(governor.normalized);
  return isSimile || IDIOMS.has(`${governor.normalized} ${token.normalized}`);
};

// Any noun can follow "the", fewer follow "a" or "her", and fewer an adjective.
const countContextHints = ({previous, next}) =>
  [
    previous.normalized !== 'the',
    !DETERMINERS.has(previous.normalized),
    next.isWord && !UNINFORMATIVE_WORDS.has(next.normalized),
    next.normalized === 'of',
  ].filter(Boolean).length;

export const parseCommonNoun = (token, getTag) => {
  const word = token.normalized;
  if (
    getTag(token) !== 'NOUN' ||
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
  const category = getNounCategory(word);
  const isHeadNoun = blankForm !== null && getTag(token.next) !== 'NOUN';
  // Outside a noun phrase, the tagger's noun is often a verb or an adjective.
  if (!isHeadNoun && category === 'unknown') {
    return null;
  }
  const isFairAnswer =
    isHeadNoun &&
    !endsCompound(token, getTag) &&
    !isInIdiom(token, phraseStart);
  return {
    forms,
    blankForm: isFairAnswer ? blankForm : null,
    category,
    determiner: isPossessive(phraseStart)
      ? 'possessive'
      : phraseStart.normalized,
    contextHintCount: countContextHints(token),
    isFrequent: FREQUENT_NOUNS.has(word),
  };
};
