import {hasLowercase, hasSentenceEnding} from '../words';
import {findBodyColumns} from './columns';
import {getHeight, getMedianLine, getUprightLines, getWidth} from './lines';
import {attachDropCapital, joinLines, normalizeTypography} from './typography';

// Each ratio is relative to the column's median line.
const MIN_FULL_WIDTH_RATIO = 0.75;
const MAX_INDENT_RATIO = 0.15;
const MAX_SPACING_DEVIATION_RATIO = 0.4;
const MIN_HEIGHT_RATIO = 0.5;
const MIN_DROP_CAPITAL_SPACING_RATIO = 1.25;

const measureColumn = lines => {
  const spacedLines = lines.slice(1).map((line, index) => ({
    text: line.text,
    spacing: line.top - lines[index].top,
  }));
  return {
    width: getWidth(getMedianLine(lines, getWidth)),
    height: getHeight(getMedianLine(lines, getHeight)),
    spacing:
      getMedianLine(spacedLines, line => line.spacing)?.spacing ?? Infinity,
  };
};

const isFullWidth = (line, metrics) =>
  getWidth(line) >= MIN_FULL_WIDTH_RATIO * metrics.width;

// On a tilted page, lines of unequal width keep their spacing on one edge only.
const areAdjacent = (line, nextLine, {spacing, width}) =>
  Math.abs(nextLine.left - line.left) <= MAX_INDENT_RATIO * width &&
  [nextLine.top - line.top, nextLine.bottom - line.bottom].some(
    distance =>
      Math.abs(distance - spacing) <= MAX_SPACING_DEVIATION_RATIO * spacing,
  );

const mergeDropCapitals = (lines, {spacing}) => {
  const capitals = lines.filter(
    line =>
      getHeight(line) >= MIN_DROP_CAPITAL_SPACING_RATIO * spacing &&
      /^["“‘«»„]?\p{Lu}$/u.test(line.text),
  );
  const textLines = lines.filter(line => !capitals.includes(line));
  const capitalsByLine = new Map(
    capitals.map(capital => [
      textLines.find(line => line.bottom > capital.top + spacing / 4),
      capital.text,
    ]),
  );
  return textLines.map(line =>
    capitalsByLine.has(line)
      ? {...line, text: attachDropCapital(capitalsByLine.get(line), line.text)}
      : line,
  );
};

/** Trims running headers, page numbers and lines cut by the photo's edge. */
const trimMargins = (lines, metrics) => {
  const isBodyLine = (line, index) => {
    const isCutOff =
      isFullWidth(line, metrics) &&
      getHeight(line) < MIN_HEIGHT_RATIO * metrics.height;
    const hasAdjacentLine =
      (index > 0 && areAdjacent(lines[index - 1], line, metrics)) ||
      (index < lines.length - 1 &&
        areAdjacent(line, lines[index + 1], metrics));
    return (
      hasLowercase(line.text) &&
      !isCutOff &&
      (hasAdjacentLine || hasSentenceEnding(line.text))
    );
  };
  return lines.slice(
    lines.findIndex(isBodyLine),
    lines.findLastIndex(isBodyLine) + 1,
  );
};

const groupIntoParagraphs = (lines, metrics) => {
  const paragraphs = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    if (
      previousLine &&
      isFullWidth(previousLine, metrics) &&
      areAdjacent(previousLine, line, metrics)
    ) {
      paragraphs.at(-1).push(line.text);
    } else {
      paragraphs.push([line.text]);
    }
  });
  return paragraphs;
};

const extractParagraphs = columnLines => {
  const metrics = measureColumn(columnLines);
  const lines = trimMargins(mergeDropCapitals(columnLines, metrics), metrics);
  const columnText = lines.map(line => line.text).join('\n');
  return groupIntoParagraphs(lines, metrics).map(lineTexts =>
    joinLines(lineTexts, columnText),
  );
};

/**
 * Returns the body text of an ML Kit recognition result. A line break marks
 * the end of a paragraph, or a gap where the recognizer missed text.
 */
export const extractPageText = ({blocks}) =>
  findBodyColumns(
    getUprightLines(blocks)
      .map(line => ({...line, text: normalizeTypography(line.text)}))
      .filter(line => line.text !== ''),
  )
    .flatMap(extractParagraphs)
    .join('\n');
