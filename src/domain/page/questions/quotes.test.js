import {balanceQuotes} from './quotes';

test.each([
  ['I know,” he said.', '“I know,” he said.'],
  ['He said, “I know.', 'He said, “I know.”'],
  ['I know," he said.', '"I know," he said.'],
  ['Ich weiß«, sagte er.', '»Ich weiß«, sagte er.'],
])('adds the missing mark to %s', (text, expectedText) => {
  expect(balanceQuotes(text)).toBe(expectedText);
});

test.each(['‘It is twisted.', 'It is twisted.”'])(
  'removes the lone mark of %s',
  text => {
    expect(balanceQuotes(text)).toBe('It is twisted.');
  },
);

test.each([
  '“I know,” he said.',
  'The girls’ coats weren’t dry.',
  '…"the man is here."',
])('leaves %s unchanged', text => {
  expect(balanceQuotes(text)).toBe(text);
});
