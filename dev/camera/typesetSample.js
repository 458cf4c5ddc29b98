import {fonts} from 'theme/typography';
import {SAMPLE_BOOK_TITLE} from './samplePages';
import {wrapText} from './wrapText';

const PAGE_WIDTH = 1200;
const PAGE_HEIGHT = 1800;
const MARGIN = 110;
const HEADER_BASELINE = 110;
const BODY_BASELINE = 215;
const FOOTER_BASELINE = 1715;
const LINE_HEIGHT = 54;
const PARAGRAPH_INDENT = 44;
const CAPTION_LINE_HEIGHT = 90;
const FONT_SIZES = {margin: 25, body: 35, caption: 46, heading: 96};

const INK_COLOR = '#2b2118';
const GUTTER_COLOR = '#e2d0ab';
export const PAPER_COLOR = '#fbf0d5';

const getFont = fontSize => `${fontSize}px "${fonts.book}"`;

const drawPaper = context => {
  const gradient = context.createLinearGradient(0, 0, PAGE_WIDTH / 3, 0);
  gradient.addColorStop(0, GUTTER_COLOR);
  gradient.addColorStop(1, PAPER_COLOR);
  context.fillStyle = gradient;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
};

const drawCenteredText = (context, text, fontSize, baseline) => {
  context.font = getFont(fontSize);
  const left = (PAGE_WIDTH - context.measureText(text).width) / 2;
  context.fillText(text, left, baseline);
};

const getLineLeft = lineIndex =>
  lineIndex === 0 ? MARGIN + PARAGRAPH_INDENT : MARGIN;

const drawBodyPage = (context, {paragraphs, pageNumber}) => {
  const header = SAMPLE_BOOK_TITLE.toUpperCase();
  drawCenteredText(context, header, FONT_SIZES.margin, HEADER_BASELINE);
  drawCenteredText(context, pageNumber, FONT_SIZES.margin, FOOTER_BASELINE);

  context.font = getFont(FONT_SIZES.body);
  const fitsLine = (text, lineIndex) =>
    getLineLeft(lineIndex) + context.measureText(text).width <=
    PAGE_WIDTH - MARGIN;
  paragraphs
    .flatMap(paragraph =>
      wrapText(paragraph, fitsLine).map((text, lineIndex) => ({
        text,
        left: getLineLeft(lineIndex),
      })),
    )
    .forEach(({text, left}, rowIndex) =>
      context.fillText(text, left, BODY_BASELINE + rowIndex * LINE_HEIGHT),
    );
};

const drawCoverPage = (context, {heading, captions}) => {
  drawCenteredText(context, heading, FONT_SIZES.heading, PAGE_HEIGHT / 3);
  captions.forEach((caption, index) =>
    drawCenteredText(
      context,
      caption,
      FONT_SIZES.caption,
      PAGE_HEIGHT / 2 + index * CAPTION_LINE_HEIGHT,
    ),
  );
};

/** Resolves with a JPEG blob of a sample page or an extra sample. */
export const typesetSample = async sample => {
  await document.fonts.load(getFont(FONT_SIZES.body));
  const canvas = new OffscreenCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const context = canvas.getContext('2d');
  drawPaper(context);
  context.fillStyle = INK_COLOR;
  if (sample.paragraphs) {
    drawBodyPage(context, sample);
  } else {
    drawCoverPage(context, sample);
  }
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.92});
};
