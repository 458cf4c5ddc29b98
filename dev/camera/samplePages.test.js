import {analyzePage, generateQuestions, isSamePage} from 'domain/page';
import {createSeededRandom} from 'domain/page/__fixtures__/createSeededRandom';
import {createRecognitionResult} from './createRecognitionResult';
import {EXTRA_SAMPLES} from './extraSamples';
import {SAMPLE_PAGES} from './samplePages';

const analyzeSample = sample => analyzePage(createRecognitionResult(sample));

test.each(SAMPLE_PAGES)('$id gives two cloze questions', sample => {
  const questions = generateQuestions(
    analyzeSample(sample).pageText,
    createSeededRandom(),
  );

  expect(questions.map(({kind}) => kind)).toEqual(['cloze', 'cloze']);
});

test('each sample page matches only itself', () => {
  const fingerprints = SAMPLE_PAGES.map(
    sample => analyzeSample(sample).fingerprint,
  );

  for (const fingerprint of fingerprints) {
    expect(
      fingerprints.filter(other => isSamePage(fingerprint, other)),
    ).toEqual([fingerprint]);
  }
});

test('the index has enough text but gives no question', () => {
  const {pageText} = analyzeSample(
    EXTRA_SAMPLES.find(({id}) => id === 'index-page'),
  );

  expect(generateQuestions(pageText, createSeededRandom())).toEqual([]);
});
