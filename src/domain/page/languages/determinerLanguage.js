import {followsQuotation} from './dialogueTags';
import {createSynonymTest} from './synonyms';

const isInDialogueTag = (token, sentence, speechVerbs) =>
  followsQuotation(token, sentence) ||
  [token.previous, token.previous.previous].some(word =>
    speechVerbs.has(word?.normalized),
  );

/**
 * Creates the rules of a language whose determiners mark its nouns.
 * `parseNoun(token)` returns `{token, blankForm, forms}` or null.
 */
export const createDeterminerLanguage = ({
  parseNoun,
  stopWords,
  singleLetterWords,
  speechVerbs,
  vagueNouns,
  personNouns,
  abstractNounPattern,
  synonymGroups,
  recallWords,
}) => {
  const isContentWord = token =>
    token.isWord && !stopWords.has(token.normalized.replace(/'.*/, ''));

  const getCategory = ({token, forms}) => {
    if (forms.includes('name')) {
      return 'name';
    }
    if (
      personNouns.has(token.normalized) ||
      personNouns.has(token.normalized.slice(0, -1))
    ) {
      return 'person';
    }
    return abstractNounPattern.test(token.normalized) ? 'abstract' : 'object';
  };

  const findSentenceNouns = sentence =>
    sentence.words
      .map(parseNoun)
      .filter(
        noun =>
          noun !== null &&
          isContentWord(noun.token) &&
          !vagueNouns.has(noun.token.normalized),
      )
      .map(noun => ({
        ...noun,
        sentence,
        blankForm: isInDialogueTag(noun.token, sentence, speechVerbs)
          ? null
          : noun.blankForm,
        category: getCategory(noun),
        contextHintCount: [noun.token.previous, noun.token.next].filter(
          isContentWord,
        ).length,
        isInVocabulary: false,
      }));

  return {
    findNouns: sentences => sentences.flatMap(findSentenceNouns),
    isMisreadWord: ({normalized, next}) =>
      normalized.length === 1 &&
      next.text !== '.' &&
      !singleLetterWords.includes(normalized),
    areSynonyms: createSynonymTest(synonymGroups),
    recallWords,
  };
};
