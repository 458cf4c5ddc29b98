import {isCapitalized, isCapitalizedMidSentence} from '../../words';
import {createSynonymTest} from '../synonyms';
import {RECALL_WORDS, SYNONYM_GROUPS} from './choiceWords';
import {parseCommonNoun} from './commonNouns';
import {SPEECH_VERBS} from './grammarWords';
import {parseName} from './names';
import {isMisreadWord} from './spelling';
import {isInVocabulary, tagText} from './tagger';

const isInDialogueTag = ({previous, next}) =>
  [next, previous, previous.previous, previous.previous?.previous].some(token =>
    SPEECH_VERBS.has(token?.normalized),
  );

const findNouns = sentences => {
  const words = sentences.flatMap(sentence => sentence.words);
  const spellings = new Set(words.map(token => token.text));
  const names = new Set(
    words
      .filter(isCapitalizedMidSentence)
      .filter(token => !spellings.has(token.normalized))
      .map(token => token.text),
  );

  return sentences.flatMap(sentence => {
    const tagsByOffset = tagText(sentence.text);
    const getTag = token => tagsByOffset.get(token.offset);
    return sentence.words.flatMap(token => {
      const noun = isCapitalized(token.text)
        ? parseName(token, getTag, names)
        : parseCommonNoun(token, getTag);
      if (!noun) {
        return [];
      }
      return {
        ...noun,
        token,
        sentence,
        blankForm: isInDialogueTag(token) ? null : noun.blankForm,
        isInVocabulary: isInVocabulary(token.normalized),
      };
    });
  });
};

export const english = {
  findNouns,
  isMisreadWord,
  areSynonyms: createSynonymTest(SYNONYM_GROUPS),
  recallWords: RECALL_WORDS,
  maxErrorShare: 0.7,
};
