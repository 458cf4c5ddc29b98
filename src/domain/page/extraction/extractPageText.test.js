import {
  combineBlocks,
  createBlock,
} from '../../../../dev/camera/createRecognitionResult';
import {extractPageText} from './extractPageText';

const ORIGIN = {left: 1000, top: 200};
const LINES = [
  'The ferry left the harbor before the sun was up,',
  'and the gulls followed it as far as the lighthouse',
  'before they turned back toward the fish market.',
];
const BODY = createBlock(LINES, ORIGIN);
const BODY_TEXT = LINES.join(' ');
const FACING_LINES = [
  'Nobody in the village could remember a winter as',
  'long as that one, or a spring that had come with so',
  'much rain and so little warning to the farmers.',
];
const FACING_ORIGIN = {left: 0, top: ORIGIN.top};

const extractBlocks = (...blocks) => extractPageText(combineBlocks(blocks));
const extractLines = (...lines) => extractBlocks(createBlock(lines, ORIGIN));

const mapFrames = (block, mapFrame) => ({
  ...block,
  lines: block.lines.map(line => ({...line, frame: mapFrame(line.frame)})),
});

describe('margins', () => {
  test.each(['THE SALT ROAD', '14 The Salt Road'])(
    'drops the running header %s',
    header => {
      expect(
        extractBlocks(createBlock([header], {left: 1300, top: 110}), BODY),
      ).toBe(BODY_TEXT);
    },
  );

  test('drops the page number', () => {
    expect(extractLines(...LINES, '114')).toBe(BODY_TEXT);
  });

  test('drops a line that the edge of the photo cuts through', () => {
    const cutLine = mapFrames(
      createBlock(
        ['ae eget in pal re rl a ey ee ing pane ae aetna te'],
        ORIGIN,
      ),
      frame => ({...frame, top: 188, height: 12}),
    );

    expect(extractBlocks(cutLine, BODY)).toBe(BODY_TEXT);
  });

  test('returns no text for a photo with no blocks', () => {
    expect(extractBlocks()).toBe('');
  });
});

describe('layout', () => {
  test.each([8, 36])(
    'drops a facing page cut to %i characters a line',
    length => {
      const facingPage = createBlock(
        FACING_LINES.map(line => line.slice(-length)),
        FACING_ORIGIN,
      );

      expect(extractBlocks(facingPage, BODY)).toBe(BODY_TEXT);
    },
  );

  test('drops a facing page of which only some lines show', () => {
    const facingPage = createBlock(FACING_LINES.slice(1), FACING_ORIGIN);

    expect(extractBlocks(facingPage, BODY)).toBe(BODY_TEXT);
  });

  test('drops a word of the facing page that was merged into a line', () => {
    const [firstLine, ...otherLines] = BODY.lines;
    const facingWord = {
      text: 'winter',
      frame: {...firstLine.frame, left: 700, width: 96},
    };
    const mergedLine = {
      text: `winter ${firstLine.text}`,
      frame: {...facingWord.frame, width: 300 + firstLine.frame.width},
      elements: [facingWord, firstLine],
    };

    expect(extractBlocks({lines: [mergedLine, ...otherLines]})).toBe(BODY_TEXT);
  });

  test('reads two complete columns from left to right', () => {
    expect(extractBlocks(BODY, createBlock(FACING_LINES, FACING_ORIGIN))).toBe(
      `${FACING_LINES.join(' ')}\n${BODY_TEXT}`,
    );
  });

  test('orders blocks by their position', () => {
    const blocks = BODY.lines.map(line => ({lines: [line]})).reverse();

    expect(extractBlocks(...blocks)).toBe(BODY_TEXT);
  });

  test.each([1, 2, 3])('reads frames rotated by %i quarter turns', count => {
    const rotateBlock = block =>
      mapFrames(block, ({left, top, width, height}) => ({
        left: 3000 - top - height,
        top: left,
        width: height,
        height: width,
      }));

    expect(extractBlocks(Array(count).fill().reduce(rotateBlock, BODY))).toBe(
      BODY_TEXT,
    );
  });

  test('breaks the text where a line was not recognized', () => {
    const {lines} = createBlock([...LINES, ...FACING_LINES], ORIGIN);
    lines.splice(4, 1);

    expect(extractBlocks({lines})).toContain('a winter as\nmuch rain');
  });
});

describe('typography', () => {
  test('joins a word that is hyphenated across lines', () => {
    expect(extractLines('His black beard was pow-', 'dered with flour.')).toBe(
      'His black beard was powdered with flour.',
    );
  });

  test('keeps the hyphen of a compound that also occurs unbroken', () => {
    expect(
      extractLines('One half-open door faced a half-', 'open window.'),
    ).toContain('a half-open window');
  });

  test('expands ligatures', () => {
    expect(extractLines('The ﬁrst oﬃcer was baﬄed.')).toBe(
      'The first officer was baffled.',
    );
  });

  test('repairs curly quotes that were read as two marks', () => {
    expect(extractLines('‘‘ Come in,’’ she said.')).toBe(
      '“Come in,” she said.',
    );
  });

  test.each([
    ['T', 'he ferry was late.', 'The ferry was late.'],
    ['A', 'ferry was overdue.', 'A ferry was overdue.'],
    ['I', 't was a late ferry.', 'It was a late ferry.'],
  ])('attaches the drop capital %s', (letter, firstLine, expectedText) => {
    const capital = mapFrames(createBlock([letter], ORIGIN), frame => ({
      ...frame,
      height: 88,
    }));
    const body = createBlock(
      [firstLine, 'It came at noon.', 'Nobody met it.'],
      ORIGIN,
    );

    expect(extractBlocks(capital, body)).toBe(
      `${expectedText} It came at noon. Nobody met it.`,
    );
  });

  test('attaches a drop capital that stands left of the first line', () => {
    const capital = mapFrames(createBlock(['T'], ORIGIN), frame => ({
      ...frame,
      width: 60,
      height: 80,
    }));
    const firstLine = createBlock([LINES[0].slice(1)], {...ORIGIN, left: 1070});

    expect(
      extractBlocks(capital, firstLine, {lines: BODY.lines.slice(1)}),
    ).toBe(BODY_TEXT);
  });
});
