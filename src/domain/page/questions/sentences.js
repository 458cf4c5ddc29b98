import {sortBy} from '../collections';
import {createWordSet, getStem, hasSentenceEnding, splitWords} from '../words';

export const MAX_SENTENCE_WORD_COUNT = 45;

const ABBREVIATIONS = createWordSet(`
  mr mrs ms messrs dr st prof capt col gen lt lieut sgt rev hon gov jr sr mt
  vol vs viz cf fig pp sra srta dra ud uds vd mme mlle mgr mm ste hr fr frl nr
  bzw vgl ca
`);

const TOKEN_PATTERN = /(\p{L}+(?:['’-]\p{L}+)*)|\d\w*|\S/gu;
const BOUNDARY_TOKEN = {text: '', normalized: '', isWord: false};

// French sets a space before the closing guillemet.
const SENTENCE_END_PATTERN = /[.!?…](?:["'’”“»«)]| »){0,3} (?!»(?: |$))/g;
const CLAUSE_END_PATTERNS = [
  /[;:] /g,
  /, (?=and|but|which|who|when|while)/g,
  /, /g,
];

/** True if the full stop that follows `word` need not end a sentence. */
export const isAbbreviation = word =>
  (word.length === 1 && word !== 'I') || ABBREVIATIONS.has(word.toLowerCase());

const startsWithCapital = text => /^[ "'‘“„«»(¿¡—–-]*\p{Lu}/u.test(text);

/** Splits `text` into words, numbers and marks, each linked to its neighbors. */
const tokenizeText = text => {
  const tokens = [...text.matchAll(TOKEN_PATTERN)].map(match => ({
    text: match[0],
    normalized: match[0].toLowerCase().replace('’', "'"),
    offset: match.index,
    isWord: match[1] !== undefined,
  }));
  tokens.forEach((token, index) => {
    token.previous = tokens[index - 1] ?? BOUNDARY_TOKEN;
    token.next = tokens[index + 1] ?? BOUNDARY_TOKEN;
  });
  return tokens;
};

const splitAfterMatches = (text, matches) => {
  const offsets = matches.map(match => match.index + match[0].length);
  return [0, ...offsets].map((offset, index) =>
    text.slice(offset, offsets[index]).trim(),
  );
};

const CONTEXT_LENGTH = 12;

const isSentenceBoundary = ({0: ending, index, input}) => {
  const endIndex = index + ending.length;
  const lastWord = input
    .slice(Math.max(0, index - CONTEXT_LENGTH), index)
    .split(/[ ."“‘(—]/)
    .at(-1);
  return (
    startsWithCapital(input.slice(endIndex, endIndex + CONTEXT_LENGTH)) &&
    !(ending === '. ' && isAbbreviation(lastWord))
  );
};

const splitParagraph = text =>
  splitAfterMatches(
    text,
    [...text.matchAll(SENTENCE_END_PATTERN)].filter(isSentenceBoundary),
  );

const countWords = text => text.split(' ').length;

/** Halves `text` at its strongest punctuation until each part can be shown. */
const splitClauses = text => {
  if (countWords(text) <= MAX_SENTENCE_WORD_COUNT) {
    return [text];
  }
  const [boundary] = CLAUSE_END_PATTERNS.flatMap(pattern =>
    sortBy([...text.matchAll(pattern)], match =>
      Math.abs(match.index - text.length / 2),
    ),
  );
  return boundary
    ? splitAfterMatches(text, [boundary]).flatMap(splitClauses)
    : [text];
};

/**
 * Returns the sentences of `pageText`. A sentence that is too long to show is
 * split into clauses. `isComplete` is false for a fragment, such as a sentence
 * that continues on another page.
 */
export const splitSentences = pageText =>
  pageText
    .split('\n')
    .flatMap(splitParagraph)
    .flatMap(text =>
      splitClauses(text).map((clause, index, clauses) => ({
        text: clause,
        hasPreviousClause: index > 0,
        hasNextClause: index < clauses.length - 1,
      })),
    )
    .map((sentence, index, sentences) => {
      const {text, hasPreviousClause, hasNextClause} = sentence;
      const tokens = tokenizeText(text);
      return {
        ...sentence,
        tokens,
        words: tokens.filter(token => token.isWord),
        stems: splitWords(text).map(getStem),
        wordCount: countWords(text),
        isComplete:
          (hasPreviousClause || startsWithCapital(text)) &&
          (hasNextClause || hasSentenceEnding(text)),
        followsGap:
          !hasPreviousClause &&
          (index === 0 || !hasSentenceEnding(sentences[index - 1].text)),
      };
    });
