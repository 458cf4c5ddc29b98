import {createRecognitionResult} from '../../../dev/camera/createRecognitionResult';
import {SAMPLE_PAGES} from '../../../dev/camera/samplePages';
import {MAX_CHARACTER_COUNT} from './constants';
import {analyzePage} from '.';

const PAGE_TEXT = SAMPLE_PAGES[0].paragraphs.join(' ');

const analyzeText = text =>
  analyzePage(createRecognitionResult({paragraphs: [text]}));

test('rejects 399 characters of body text', () => {
  expect(analyzeText(`${PAGE_TEXT.slice(0, 398)}.`)).toEqual({
    rejection: 'tooLittleText',
  });
});

test('accepts 400 characters of body text', () => {
  expect(analyzeText(`${PAGE_TEXT.slice(0, 399)}.`)).toMatchObject({
    rejection: null,
    characterCount: 400,
  });
});

test('rejects text past the limit without reading its blocks', () => {
  expect(analyzePage({text: 'a'.repeat(MAX_CHARACTER_COUNT + 1)})).toEqual({
    rejection: 'tooMuchText',
  });
});

test('textHash ignores letter case and punctuation', () => {
  const plainText = PAGE_TEXT.toLowerCase().replaceAll(',', '');

  expect(analyzeText(plainText).textHash).toBe(analyzeText(PAGE_TEXT).textHash);
});

test('textHash changes with one word', () => {
  const changedText = PAGE_TEXT.replace('lemons', 'melons');

  expect(analyzeText(changedText).textHash).not.toBe(
    analyzeText(PAGE_TEXT).textHash,
  );
});

test('ignores a line that has no frame', () => {
  const result = createRecognitionResult(SAMPLE_PAGES[0]);
  const blocks = [...result.blocks, {text: 'x', lines: [{text: 'x'}]}];

  expect(analyzePage({...result, blocks})).toEqual(analyzePage(result));
});
