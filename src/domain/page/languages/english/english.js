import {isCapitalized} from '../../words';
import {followsQuotation} from '../dialogueTags';
import {createSynonymTest} from '../synonyms';
import {RECALL_WORDS, SYNONYM_GROUPS} from './choiceWords';
import {parseCommonNoun} from './commonNouns';
import {SPEECH_VERBS} from './grammarWords';
import {parseNames} from './names';
import {isKnownWord, isMisreadWord} from './spelling';
import {tagText} from './tagger';

const isInDialogueTag = (token, sentence) => {
  const {previous, next} = token;
  const neighbors = [
    next,
    previous,
    previous.previous,
    previous.previous?.previous,
  ];
  return (
    neighbors.some(word => SPEECH_VERBS.has(word?.normalized)) ||
    followsQuotation(token, sentence)
  );
};

const tagTokens = sentences =>
  new Map(
    sentences.flatMap(({text, tokens}) => {
      const tagsByOffset = tagText(text);
      return tokens.map(token => [token, tagsByOffset.get(token.offset)]);
    }),
  );

const findNouns = sentences => {
  const tags = tagTokens(sentences);
  const getTag = token => tags.get(token);
  const names = parseNames(
    sentences.flatMap(({words}) => words),
    getTag,
  );

  return sentences.flatMap(sentence =>
    sentence.words.flatMap(token => {
      const noun = isCapitalized(token.text)
        ? names.get(token)
        : parseCommonNoun(token, getTag);
      if (!noun) {
        return [];
      }
      return {
        ...noun,
        token,
        sentence,
        blankForm: isInDialogueTag(token, sentence) ? null : noun.blankForm,
        isInVocabulary: isKnownWord(token.normalized),
      };
    }),
  );
};

export const english = {
  findNouns,
  isMisreadWord,
  areSynonyms: createSynonymTest(SYNONYM_GROUPS),
  recallWords: RECALL_WORDS,
};
