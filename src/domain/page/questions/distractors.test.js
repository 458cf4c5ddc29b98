import {english} from '../languages/english/english';
import {getStem} from '../words';
import {selectDistractors} from './distractors';
import {splitSentences} from './sentences';

/** Returns the distractors for the first noun of `text`, best first. */
const getDistractors = text => {
  const [answer, ...nouns] = english
    .findNouns(
      splitSentences(text).map(sentence => ({...sentence, hasError: false})),
    )
    .map(noun => ({...noun, stem: getStem(noun.token.text)}));
  return selectDistractors(answer, nouns, english).map(({token}) => token.text);
};

test('agrees with the answer in number', () => {
  expect(
    getDistractors('She lit the lantern. He took the spoons and the kettle.'),
  ).toEqual(['kettle']);
});

test('agrees with the article before the blank', () => {
  expect(
    getDistractors('She found an anchor. He took the kettle and the apron.'),
  ).toEqual(['apron']);
});

test('offers no mass noun after "a"', () => {
  expect(
    getDistractors(
      'She found a lantern. He took the furniture and the kettle.',
    ),
  ).toEqual(['kettle']);
});

test.each([
  ['marsh', 'swamp'],
  ['sheet', 'letter'],
])(
  'does not offer, for the answer %s, its near-synonym %s',
  (answer, synonym) => {
    expect(
      getDistractors(
        `She left the ${answer}. He saw the ${synonym} and the chapel.`,
      ),
    ).toEqual(['chapel']);
  },
);

test('offers no place for the name of a person', () => {
  expect(
    getDistractors(
      'Then Marta laughed. They lived in Poland, and then Felix laughed.',
    ),
  ).toEqual(['Felix']);
});

test('prefers a person when the answer is a person', () => {
  expect(
    getDistractors('She paid the baker. He saw the kettle and the sailor.'),
  ).toEqual(['sailor', 'kettle']);
});

test('prefers a noun that follows the same word as the blank', () => {
  expect(
    getDistractors('She tore her apron. He took the kettle and her scarf.'),
  ).toEqual(['scarf', 'kettle']);
});
