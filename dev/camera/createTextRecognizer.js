import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import {createWorker, OEM, PSM} from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';

const WORKER_OPTIONS = {
  workerPath,
  corePath,
  langPath: languageDataUrl.slice(0, languageDataUrl.lastIndexOf('/')),
  cacheMethod: 'none',
  // Without a handler, a rejected job is also thrown as an uncaught error.
  errorHandler: () => {},
};

const RECOGNITION_OPTIONS = {
  tessedit_pageseg_mode: PSM.AUTO,
  // Sauvola thresholding also reads the shaded part of a page.
  thresholding_method: '2',
  // Tesseract writes its progress notes to console.error by default.
  debug_file: '/dev/null',
};

const convertTextBox = ({text, bbox: {x0, y0, x1, y1}}) => ({
  text: text.trim(),
  frame: {left: x0, top: y0, width: x1 - x0, height: y1 - y0},
});

const convertBlock = block => ({
  ...convertTextBox(block),
  lines: block.paragraphs
    .flatMap(paragraph => paragraph.lines)
    .map(line => ({
      ...convertTextBox(line),
      elements: line.words.map(convertTextBox),
    })),
});

/** Creates the `textRecognizer` stand-in, which reports in ML Kit's shape. */
export const createTextRecognizer = () => {
  let workerPromise;

  return {
    recognizeText: async photoUri => {
      workerPromise ??= createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS);
      const worker = await workerPromise;
      const {data} = await worker
        .recognize(photoUri, RECOGNITION_OPTIONS, {blocks: true})
        .catch(message => Promise.reject(new Error(message)));
      return {text: data.text, blocks: data.blocks.map(convertBlock)};
    },
  };
};
