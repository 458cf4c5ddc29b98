import {sortBy, sumBy} from '../collections';

// The gutter between two pages is wider than any space in justified text.
const MIN_GUTTER_WIDTH_IN_WORD_HEIGHTS = 2.5;

export const getWidth = box => box.right - box.left;
export const getHeight = box => box.bottom - box.top;
export const sumTextLength = lines => sumBy(lines, line => line.text.length);

/** The median by `getValue`, weighted by text length so that noise counts little. */
export const getMedianLine = (lines, getValue) => {
  let remainingCount = sumTextLength(lines) / 2;
  return sortBy(lines, getValue).find(line => {
    remainingCount -= line.text.length;
    return remainingCount <= 0;
  });
};

// ML Kit omits the frame when it has no bounding box.
const hasFrame = ({frame}) => Boolean(frame);

const createBox = ({left, top, width, height}, quarterTurnCount) => {
  let box = {left, top, right: left + width, bottom: top + height};
  for (let turn = 0; turn < quarterTurnCount; turn += 1) {
    box = {
      left: box.top,
      top: -box.right,
      right: box.bottom,
      bottom: -box.left,
    };
  }
  return box;
};

const scoreRotation = (blocks, quarterTurnCount) =>
  sumBy(blocks, ({lines}) => {
    const boxes = lines
      .filter(hasFrame)
      .map(({frame}) => createBox(frame, quarterTurnCount));
    return boxes.filter(
      (box, index) =>
        getWidth(box) > getHeight(box) &&
        (index === 0 || box.top >= boxes[index - 1].top),
    ).length;
  });

const mergeWords = words => ({
  text: words.map(word => word.text).join(' '),
  left: words[0].left,
  right: words.at(-1).right,
  top: Math.min(...words.map(word => word.top)),
  bottom: Math.max(...words.map(word => word.bottom)),
});

const splitAtGutter = (line, words) => {
  const minGutterWidth =
    MIN_GUTTER_WIDTH_IN_WORD_HEIGHTS * Math.max(...words.map(getHeight));
  const gutterIndex = words.findIndex(
    (word, index) =>
      index > 0 && word.left - words[index - 1].right > minGutterWidth,
  );
  return gutterIndex === -1
    ? [line]
    : [words.slice(0, gutterIndex), words.slice(gutterIndex)].map(mergeWords);
};

/**
 * Returns the lines of `blocks` as `{text, left, top, right, bottom}`, rotated
 * so that text runs left to right and top to bottom. Frames can be in the
 * sensor's orientation, and a book can lie sideways under the phone.
 */
export const getUprightLines = blocks => {
  const [quarterTurnCount] = sortBy(
    [0, 1, 2, 3],
    count => -scoreRotation(blocks, count),
  );
  const createTextBox = ({text, frame}) => ({
    text: text.trim(),
    ...createBox(frame, quarterTurnCount),
  });
  return blocks
    .flatMap(block => block.lines.filter(hasFrame))
    .flatMap(line =>
      splitAtGutter(
        createTextBox(line),
        (line.elements ?? []).filter(hasFrame).map(createTextBox),
      ),
    );
};
