import {isCapitalized, isCapitalizedMidSentence} from '../words';

/**
 * @typedef {object} Noun One occurrence of a word that can be a choice.
 * @property {object} token
 * @property {object} sentence
 * @property {?string} blankForm The grammatical form that its blank requires,
 *   or null if the word would be an unfair answer here.
 * @property {string[]} forms The blank forms that the word satisfies.
 * @property {string} category Choices of one category are equally plausible.
 * @property {number} contextHintCount How many neighbors hint at the word.
 * @property {string} [determiner] The kind of word that starts its phrase.
 * @property {boolean} [isFrequent] Whether it is a high-frequency noun.
 * @property {boolean} isInVocabulary Whether a dictionary confirms the spelling.
 *
 * @typedef {object} Language
 * @property {(sentences: object[]) => Noun[]} findNouns
 * @property {(token: object, wordCounts: Map) => boolean} isMisreadWord
 * @property {(word: string, otherWord: string) => boolean} areSynonyms
 * @property {Set<string>} recallWords Distractors for word recall.
 */

// Words with one ending tend to share their part of speech and inflection.
const createNoun = (token, sentence) => ({
  token,
  sentence,
  blankForm: token.normalized.slice(-1),
  forms: [token.normalized.slice(-1)],
  category: token.normalized.slice(-2),
  contextHintCount: Number(token.next.isWord),
  isInVocabulary: false,
});

/** Rules that need no knowledge of a language, other than its `stopWords`. */
export const createNeutralLanguage = stopWords => ({
  findNouns: sentences =>
    sentences.flatMap(sentence =>
      sentence.words
        .filter(
          token =>
            !stopWords.has(token.normalized) &&
            (!isCapitalized(token.text) || isCapitalizedMidSentence(token)),
        )
        .map(token => createNoun(token, sentence)),
    ),
  isMisreadWord: () => false,
  areSynonyms: () => false,
  recallWords: new Set(),
});
