/* global __r, print */
// The entry point that checkPageAnalysisOnHermes.mjs runs on each engine.
import {analyzePage, generateQuestions, preloadPageAnalysis} from 'domain/page';
import {createSeededRandom} from 'domain/page/__fixtures__/createSeededRandom';
import {FOREIGN_PAGES} from 'domain/page/__fixtures__/foreignPages';
import {createRecognitionResult} from '../dev/camera/createRecognitionResult';
import {SAMPLE_PAGES} from '../dev/camera/samplePages';

const listLoadedModules = () =>
  [...__r.getModules().values()]
    .filter(({isInitialized}) => isInitialized)
    .map(({verboseName}) => verboseName);

const analyzeSample = paragraphs => {
  const page = analyzePage(createRecognitionResult({paragraphs}));
  const questions = generateQuestions(page.pageText, createSeededRandom());
  return {...page, questions};
};

// Metro defers the imports above, so this is what loads the entry module.
require('domain/page');
const modulesAfterImport = listLoadedModules();
preloadPageAnalysis();
const modulesAfterPreload = listLoadedModules();
const pages = [
  ...SAMPLE_PAGES.map(({paragraphs}) => paragraphs),
  ...Object.values(FOREIGN_PAGES).map(text => [text]),
].map(analyzeSample);

print(JSON.stringify({modulesAfterImport, modulesAfterPreload, pages}));
