import {createRows, filterRows} from './listRows';

const LABELS = ['Café Crème', 'Gem Drop', 'Søk', 'Word-Garden', '读书'];
const ROWS = createRows([
  {category: 'game', apps: LABELS.map(label => ({packageName: label, label}))},
]);

test.each([
  ['CAFE', 'Café Crème'],
  ['gém', 'Gem Drop'],
  [' gemdrop ', 'Gem Drop'],
  ['sok', 'Søk'],
  ['word garden', 'Word-Garden'],
  ['书', '读书'],
])('matches the query %j to %j', (query, expectedLabel) => {
  expect(filterRows(ROWS, query).map(row => row.app.label)).toEqual([
    expectedLabel,
  ]);
});

test('keeps every row for a blank query', () => {
  expect(filterRows(ROWS, '  ')).toBe(ROWS);
});
