import pluralize from './pluralize';

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [1.5, '1.5 pages'],
  [1000, '1,000 pages'],
])('formats %d as "%s"', (count, expected) => {
  expect(pluralize(count, 'page', 'pages')).toBe(expected);
});
