import {sortBy} from '../collections';
import {sumTextLength, getMedianLine, getWidth} from './lines';

const MAX_COLUMN_COUNT = 8;

// Each filter keeps the columns within `minRatio` of the largest remaining one.
const COLUMN_FILTERS = [
  // Stray text beside the page.
  {property: 'characterCount', minRatio: 0.15},
  // A facing page that is cut off at its side.
  {property: 'lineLength', minRatio: 0.9},
  // A facing page of which only some lines show.
  {property: 'characterCount', minRatio: 0.75},
];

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
      characterCount: sumTextLength(columnLines),
    });
    remainingLines = remainingLines.filter(
      line => !isInColumn(line, typicalLine),
    );
  }
  return columns;
};

const filterNearMaximum = (columns, {property, minRatio}) => {
  const maximum = Math.max(...columns.map(column => column[property]));
  return columns.filter(column => column[property] >= minRatio * maximum);
};

/** Returns the lines of each complete column, from left to right. */
export const findBodyColumns = lines => {
  const completeColumns = COLUMN_FILTERS.reduce(
    filterNearMaximum,
    groupIntoColumns(lines),
  );
  return sortBy(completeColumns, column => column.left).map(column =>
    sortBy(column.lines, line => line.top + line.bottom),
  );
};
