import createHistoryRows from './createHistoryRows';

const SCANS = [
  {id: 'c', day: '2027-02-01'},
  {id: 'b', day: '2027-02-01'},
  {id: 'a', day: '2027-01-30'},
];

const getHeadingCounts = rows =>
  rows.filter(row => row.type === 'heading').map(row => row.pageCount);

test('puts a heading before the scans of each day', () => {
  const rows = createHistoryRows(SCANS, true);

  expect(rows.map(row => row.key)).toEqual([
    '2027-02-01',
    'c',
    'b',
    '2027-01-30',
    'a',
  ]);
});

test('counts the pages of each day', () => {
  expect(getHeadingCounts(createHistoryRows(SCANS, true))).toEqual([2, 1]);
});

test('omits the count of a day that may be partly loaded', () => {
  expect(getHeadingCounts(createHistoryRows(SCANS, false))).toEqual([2, null]);
});
