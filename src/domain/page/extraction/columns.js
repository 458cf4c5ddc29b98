import {sortBy} from '../collections';
import {countCharacters, getMedianLine, getWidth} from './lines';

const MAX_COLUMN_COUNT = 8;
const MIN_RELATIVE_LINE_LENGTH = 0.9;
const MIN_RELATIVE_CHARACTER_COUNT = 0.75;

const isInColumn = (line, typicalLine) => {
  const overlapWidth =
    Math.min(line.right, typicalLine.right) -
    Math.max(line.left, typicalLine.left);
  return overlapWidth >= Math.min(getWidth(line), getWidth(typicalLine)) / 2;
};

const groupIntoColumns = lines => {
  const columns = [];
  let remainingLines = lines;
  while (remainingLines.length > 0 && columns.length < MAX_COLUMN_COUNT) {
    const typicalLine = getMedianLine(remainingLines, getWidth);
    const columnLines = remainingLines.filter(line =>
      isInColumn(line, typicalLine),
    );
    columns.push({
      lines: columnLines,
      left: typicalLine.left,
      lineLength: getMedianLine(columnLines, line => line.text.length).text
        .length,
      characterCount: countCharacters(columnLines),
    });
    remainingLines = remainingLines.filter(
      line => !isInColumn(line, typicalLine),
    );
  }
  return columns;
};

const filterNearMaximum = (columns, property, minRatio) => {
  const maximum = Math.max(...columns.map(column => column[property]));
  return columns.filter(column => column[property] >= minRatio * maximum);
};

/**
 * Returns the lines of each complete column, left to right. A facing page that
 * shows in part has shorter lines or fewer of them, and is left out.
 */
export const findBodyColumns = lines => {
  const wideColumns = filterNearMaximum(
    groupIntoColumns(lines),
    'lineLength',
    MIN_RELATIVE_LINE_LENGTH,
  );
  const completeColumns = filterNearMaximum(
    wideColumns,
    'characterCount',
    MIN_RELATIVE_CHARACTER_COUNT,
  );
  return sortBy(completeColumns, column => column.left).map(column =>
    sortBy(column.lines, line => line.top + line.bottom),
  );
};
