import {SAMPLE_PAGES} from '../../../../dev/camera/samplePages';
import {FOREIGN_PAGES} from '../__fixtures__/foreignPages';
import {splitSentences} from '../questions/sentences';
import {countOccurrences, splitWords} from '../words';
import {detectLanguage} from './detectLanguage';
import {english} from './english/english';
import {french} from './french';
import {german} from './german';
import {spanish} from './spanish';

const detectTextLanguage = text =>
  detectLanguage(countOccurrences(splitWords(text)));

/** Maps each possible answer in `text` to the form that its blank requires. */
const getBlankForms = (language, text) =>
  Object.fromEntries(
    language
      .findNouns(splitSentences(text))
      .filter(({blankForm}) => blankForm !== null)
      .map(({token, blankForm}) => [token.text, blankForm]),
  );

describe('detectLanguage', () => {
  test.each([
    ['English', SAMPLE_PAGES[0].paragraphs[0], english],
    ['Spanish', FOREIGN_PAGES.spanish, spanish],
    ['French', FOREIGN_PAGES.french, french],
    ['German', FOREIGN_PAGES.german, german],
  ])('detects %s', (name, text, expectedLanguage) => {
    expect(detectTextLanguage(text)).toBe(expectedLanguage);
  });

  test.each(['italian', 'dutch'])('has no recall words for %s', name => {
    expect(detectTextLanguage(FOREIGN_PAGES[name]).recallWords.size).toBe(0);
  });
});

describe('English', () => {
  test.each([
    ['a dialogue tag', '“Go away,” said the old captain.'],
    ['an inverted dialogue tag', '“Go away,” the captain replied.'],
    ['a tag with a rare verb', '“Five,” reckoned the captain.'],
    ['a tag with a phrasal verb', '"Go away!" broke out the captain.'],
    ['an idiom', 'He cleared his throat.'],
    ['an idiom with no article', 'He spoke at length.'],
    ['a simile', 'He was as light as a feather.'],
    ['a vague noun', 'It was over in a moment.'],
    ['a comparative', 'You will be none the worse.'],
    ['a gerund', 'She heard the crying.'],
    ['a compound', 'They laid the foundation stone.'],
    ['a name of two words', 'She sailed to Santa Maria.'],
  ])('takes no answer from %s', (description, text) => {
    expect(getBlankForms(english, text)).toEqual({});
  });

  test('does not take a plural demonym for a person', () => {
    expect(getBlankForms(english, 'They were all Frenchmen.')).toEqual({
      Frenchmen: 'pluralName',
    });
  });

  test('derives the form of a blank from its determiner', () => {
    expect(
      getBlankForms(
        english,
        'Mr. Barton filled an urn and the buckets with water.',
      ),
    ).toEqual({
      Barton: 'titledName',
      urn: 'an',
      buckets: 'plural',
      water: 'mass',
    });
  });
});

describe('Spanish', () => {
  test('takes gender and number from the determiner', () => {
    expect(
      getBlankForms(spanish, 'Dejó las llaves y un viejo libro en su maleta.'),
    ).toEqual({
      llaves: 'femininePlural',
      libro: 'masculine',
      maleta: 'feminine',
    });
  });

  test('does not take the verb after an object pronoun for a noun', () => {
    expect(
      getBlankForms(spanish, 'Siempre la miraba, y yo la quiero.'),
    ).toEqual({});
  });

  test('takes no answer from a dialogue tag', () => {
    expect(getBlankForms(spanish, '—Vete —dijo el capitán.')).toEqual({});
  });
});

describe('French', () => {
  test('separates an elided article from its noun', () => {
    expect(
      getBlankForms(french, 'Il rangea la petite lampe dans l’armoire.'),
    ).toEqual({lampe: 'feminine', armoire: 'elided'});
  });

  test('does not take the verb after an object pronoun for a noun', () => {
    expect(getBlankForms(french, 'Elle le regarde.')).toEqual({});
  });
});

describe('German', () => {
  test('tells the masculine "der" from the feminine one', () => {
    expect(
      getBlankForms(german, 'Dann stand der alte Fischer auf der Brücke.'),
    ).toEqual({Fischer: 'masculine', Brücke: 'feminine'});
  });

  test('tells the plural "die" from the feminine one', () => {
    expect(getBlankForms(german, 'Sie sah die Katze und die Wolken.')).toEqual({
      Katze: 'feminine',
      Wolken: 'plural',
    });
  });
});
