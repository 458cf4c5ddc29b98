import {english} from '../languages/english/english';
import {countOccurrences, splitWords} from '../words';
import {countRecognitionErrors, isPossiblyMisread} from './recognitionErrors';
import {splitSentences} from './sentences';

const countErrors = text =>
  countRecognitionErrors(
    splitSentences(text)[0],
    english,
    countOccurrences(splitWords(text)),
  );

test.each([
  ['an unknown word', 'She opened tbe door.'],
  ['a stray letter', 'She opened the door e slowly.'],
  ['a stray symbol', 'She opened ~ the door.'],
  ['a stray full stop', 'She opened. the door.'],
  ['a capital in a word', 'She opened the dOor.'],
  ['a missing noun', 'She opened the and left.'],
  ['a full stop read as a comma', 'She opened it, The room was dark.'],
])('counts %s', (description, text) => {
  expect(countErrors(text)).toBe(1);
});

test.each([
  ['contractions', '“I can’t, and you won’t,” said Marta’s brother.'],
  [
    'irregular and derived words',
    'The gentlemen drank and unrolled everything.',
  ],
  ['names and ordinals', 'Mr. McCoy reached Tolvern on the 14th.'],
  ['an invented word that recurs', 'One glimmick chased another glimmick.'],
])('accepts %s', (description, text) => {
  expect(countErrors(text)).toBe(0);
});

test.each([
  'HE morning was cold.',
  'Then 1 opened the door.',
  'Add (wo cups of milk.',
])('distrusts %s', text => {
  expect(isPossiblyMisread(splitSentences(text)[0])).toBe(true);
});
