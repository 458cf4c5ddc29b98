import {splitSentences} from './sentences';

const splitTexts = text => splitSentences(text).map(sentence => sentence.text);

test.each([
  ['a title', 'She met Mr. Hale at the station.'],
  ['an initial', 'The note was signed J. R. Hale in pencil.'],
  ['a quoted question', '“Who is there?” she asked.'],
  ['a Spanish title', 'Saludó al Sr. Ortega en la plaza.'],
])('does not split after %s', (description, text) => {
  expect(splitTexts(text)).toEqual([text]);
});

test.each([
  ['“Go home.”', '“I will not.”'],
  ['»Geh heim!«', '»Nein.«'],
  ['« Rentre ! »', 'Il partit.'],
])('keeps the closing mark with %s', (first, second) => {
  expect(splitTexts(`${first} ${second}`)).toEqual([first, second]);
});

test('splits a sentence of over 45 words at its semicolon', () => {
  const clause = 'the road went on, '.repeat(7);

  expect(splitTexts(`So ${clause}north; ${clause}south.`)).toEqual([
    `So ${clause}north;`,
    `${clause}south.`,
  ]);
});

test('marks sentences that continue on another page as incomplete', () => {
  const sentences = splitSentences('to the door. It was shut. She took the');

  expect(sentences.map(({isComplete}) => isComplete)).toEqual([
    false,
    true,
    false,
  ]);
});
