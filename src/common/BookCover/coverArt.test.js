import {getCoverColor, getCoverInitial} from './coverArt';

test.each([
  ['treasure island', 'T'],
  ['"Surely You Are Joking"', 'S'],
  ['“Émile”', 'É'],
  ['¿Quién?', 'Q'],
  ['The Secret Garden', 'S'],
  ['1984', '1'],
  ['雪国', '雪'],
  ['🦊 Tales', 'T'],
  ['👩🏽‍🚀🌙', '👩🏽‍🚀'],
  ['🇫🇷🥖', '🇫🇷'],
  ['...', ''],
])('the initial of %s is "%s"', (title, expected) => {
  expect(getCoverInitial(title)).toBe(expected);
});

test('the colour ignores case and surrounding whitespace', () => {
  expect(getCoverColor(' EMMA\n')).toBe(getCoverColor('Emma'));
});

test('the colour depends on the title', () => {
  expect(getCoverColor('Dune')).not.toBe(getCoverColor('Emma'));
});
