import {SAMPLE_BOOK_TITLE} from './samplePages';
import {wrapText} from './wrapText';

const CHARACTERS_PER_LINE = 60;
const CHARACTER_WIDTH = 16;
const LINE_HEIGHT = 44;
const BODY_LEFT = 120;
const BODY_TOP = 180;
const CENTER_LEFT = 520;

/** Creates an ML Kit text block from `lineTexts`, starting at `left`, `top`. */
export const createBlock = (lineTexts, {left, top}) => {
  const lines = lineTexts.map((text, index) => ({
    text,
    frame: {
      left,
      top: top + index * LINE_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: LINE_HEIGHT,
    },
  }));
  const width = Math.max(...lines.map(({frame}) => frame.width));
  return {
    text: lineTexts.join('\n'),
    frame: {left, top, width, height: lines.length * LINE_HEIGHT},
    lines,
  };
};

export const combineBlocks = blocks => ({
  text: blocks.map(({text}) => text).join('\n'),
  blocks,
});

const wrapParagraphs = paragraphs =>
  paragraphs.flatMap(paragraph =>
    wrapText(paragraph, line => line.length <= CHARACTERS_PER_LINE),
  );

/** Lays a sample page out as ML Kit would report it, with no OCR. */
export const createRecognitionResult = ({paragraphs, pageNumber = 1}) => {
  const body = createBlock(wrapParagraphs(paragraphs), {
    left: BODY_LEFT,
    top: BODY_TOP,
  });
  return combineBlocks([
    createBlock([SAMPLE_BOOK_TITLE.toUpperCase()], {
      left: CENTER_LEFT,
      top: BODY_TOP - 2 * LINE_HEIGHT,
    }),
    body,
    createBlock([String(pageNumber)], {
      left: CENTER_LEFT,
      top: BODY_TOP + body.frame.height + LINE_HEIGHT,
    }),
  ]);
};
