import blockedSet from './blockedSet';

test.each([
  [4, 0, 0, '4 apps'],
  [2, 1, 0, '2 apps, 1 category'],
  [0, 2, 1, '2 categories, 1 website'],
  [0, 0, 0, 'No apps'],
])(
  'summarizes %i apps, %i categories and %i domains as "%s"',
  (applicationCount, categoryCount, webDomainCount, expected) => {
    expect(
      blockedSet.formatSummary({
        applicationCount,
        categoryCount,
        webDomainCount,
      }),
    ).toBe(expected);
  },
);
