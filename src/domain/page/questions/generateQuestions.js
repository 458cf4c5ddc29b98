import {getShare} from '../collections';
import {getStem, splitWords} from '../words';
import {getAnswer} from './choices';
import {createCloze} from './cloze';
import {parsePage} from './parsePage';
import {createWordRecall} from './wordRecall';

// Two photos of one sentence can differ in a few words.
const MIN_SAME_SENTENCE_WORD_SHARE = 0.75;

const getShownWords = question => splitWords(question.sentence ?? '');

/** Removes the sentence and the answer of `question` from the page's answers. */
const excludeQuestion = (page, question) => {
  const answerStem = getStem(getAnswer(question));
  const shownWords = getShownWords(question);
  const sentences = [...new Set(page.answers.map(noun => noun.sentence))];
  const askedSentences = sentences.filter(({text}) => {
    const words = new Set(splitWords(text));
    return (
      getShare(shownWords, word => words.has(word)) >=
      MIN_SAME_SENTENCE_WORD_SHARE
    );
  });
  return {
    ...page,
    answers: page.answers.filter(
      ({stem, sentence}) =>
        stem !== answerStem && !askedSentences.includes(sentence),
    ),
  };
};

// Distractors are excluded too, or a shown word would be known to be wrong.
const excludeShownWords = (page, question) => {
  const shownStems = new Set(getShownWords(question).map(getStem));
  const isUnseen = noun => !shownStems.has(noun.stem);
  return {
    ...page,
    answers: page.answers.filter(isUnseen),
    nouns: page.nouns.filter(isUnseen),
  };
};

const createQuestion = (page, getRandomNumber) =>
  createCloze(page, getRandomNumber) ?? createWordRecall(page, getRandomNumber);

/**
 * Returns two questions about `pageText`, or none if it has too little prose.
 * Each is `{kind, sentence, choices, correctIndex}`. The sentences and answers
 * of `askedQuestions` recur only when the page has no others.
 */
export const generateQuestions = (
  pageText,
  getRandomNumber,
  askedQuestions = [],
) => {
  const parsedPage = parsePage(pageText);
  if (!parsedPage) {
    return [];
  }
  const selectQuestion = remainingPage =>
    createQuestion(
      askedQuestions.reduce(excludeQuestion, remainingPage),
      getRandomNumber,
    ) ?? createQuestion(remainingPage, getRandomNumber);

  const page = {...parsedPage, answers: parsedPage.nouns};
  const firstQuestion = selectQuestion(page);
  if (!firstQuestion) {
    return [];
  }
  const secondQuestion = selectQuestion(
    excludeShownWords(excludeQuestion(page, firstQuestion), firstQuestion),
  );
  return secondQuestion ? [firstQuestion, secondQuestion] : [];
};
