import fc from 'fast-check';
import {SAMPLE_PAGES} from '../../../dev/camera/samplePages';
import {createFingerprint, isSamePage} from './fingerprint';

const PAGE_TEXTS = SAMPLE_PAGES.map(({paragraphs}) => paragraphs.join('\n'));

const areSameText = (text, otherText) =>
  isSamePage(createFingerprint(text), createFingerprint(otherText));

test('matches any half of a page with ten misread characters', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PAGE_TEXTS),
      fc.nat(600),
      fc.array(fc.nat(649), {minLength: 10, maxLength: 10}),
      (text, startIndex, errorIndexes) => {
        const rescannedText = [...text.slice(startIndex, startIndex + 650)]
          .map((character, index) =>
            errorIndexes.includes(index) ? 'x' : character,
          )
          .join('');

        expect(areSameText(text, rescannedText)).toBe(true);
      },
    ),
    {seed: 1},
  );
});

test('matches a page whose accents were not recognized', () => {
  const accentedText = PAGE_TEXTS[0].replaceAll('e', 'é');

  expect(createFingerprint(accentedText)).toEqual(
    createFingerprint(PAGE_TEXTS[0]),
  );
});

test('does not match a page that quotes a paragraph of another', () => {
  const quotingText = `${PAGE_TEXTS[1]} ${SAMPLE_PAGES[0].paragraphs[1]}`;

  expect(areSameText(PAGE_TEXTS[0], quotingText)).toBe(false);
});

test('does not match two texts without words', () => {
  expect(areSameText('12 34', '56 78')).toBe(false);
});

test('holds nothing of a word past its fourth letter', () => {
  const truncatedText = PAGE_TEXTS[0].replace(/(\w{4})\w+/g, '$1');

  expect(createFingerprint(truncatedText)).toEqual(
    createFingerprint(PAGE_TEXTS[0]),
  );
});

test('keeps the hashes that phones have already stored', () => {
  expect(
    createFingerprint(
      'The letter arrived on the last ferry of autumn, folded inside a crate',
    ),
  ).toEqual([2238732, 3931160, 8412076, 10824236, 12205366, 13196342]);
});
