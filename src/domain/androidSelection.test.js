import {
  countSelectedApps,
  createSelectionToken,
  EMPTY_SELECTION,
  groupApps,
  includeCategoryMembers,
  isGroupSelected,
  parseSelectionToken,
  toggleApp,
  toggleGroup,
} from './androidSelection';

const createApp = (label, category) => ({
  packageName: label.toLowerCase(),
  label,
  category,
});

const CHIRP = createApp('Chirp', 'social');
const HUDDLE = createApp('Huddle', 'social');
const LOOPY = createApp('Loopy', 'video');
const BAZAAR = createApp('Bazaar', 'other');
const APPS = [BAZAAR, LOOPY, HUDDLE, CHIRP];
const SOCIAL_GROUP = {category: 'social', apps: [CHIRP, HUDDLE]};
const OTHER_GROUP = {category: 'other', apps: [BAZAAR]};
const SOCIAL_SELECTION = {
  packageNames: ['chirp', 'huddle'],
  categories: ['social'],
};

test('creates the same token in any order of selection', () => {
  expect(createSelectionToken({packageNames: ['loopy', 'chirp']})).toBe(
    createSelectionToken({packageNames: ['chirp', 'loopy']}),
  );
});

test('parses a missing token as the empty selection', () => {
  expect(parseSelectionToken(null)).toEqual({packageNames: [], categories: []});
});

test('selects a category together with its members', () => {
  expect(toggleGroup(EMPTY_SELECTION, SOCIAL_GROUP)).toEqual(SOCIAL_SELECTION);
});

test('completes a partly selected category without duplicates', () => {
  const selection = toggleApp(EMPTY_SELECTION, CHIRP);

  expect(toggleGroup(selection, SOCIAL_GROUP)).toEqual(SOCIAL_SELECTION);
});

test('deselects a category together with its members', () => {
  expect(toggleGroup(SOCIAL_SELECTION, SOCIAL_GROUP)).toEqual(EMPTY_SELECTION);
});

test('drops the category when a member is deselected', () => {
  expect(toggleApp(SOCIAL_SELECTION, CHIRP)).toEqual({
    packageNames: ['huddle'],
    categories: [],
  });
});

test('does not select a category when each member is selected', () => {
  const selection = toggleApp(toggleApp(EMPTY_SELECTION, CHIRP), HUDDLE);

  expect(isGroupSelected(selection, SOCIAL_GROUP)).toBe(false);
});

test("selects only the members of the 'other' group", () => {
  expect(toggleGroup(EMPTY_SELECTION, OTHER_GROUP)).toEqual({
    packageNames: ['bazaar'],
    categories: [],
  });
});

test("deselects the 'other' group when each member is selected", () => {
  const selection = toggleApp(EMPTY_SELECTION, BAZAAR);

  expect(toggleGroup(selection, OTHER_GROUP)).toEqual(EMPTY_SELECTION);
});

test('keeps an uninstalled package when a category is deselected', () => {
  const selection = {
    packageNames: ['chirp', 'uninstalled'],
    categories: ['social'],
  };

  expect(toggleGroup(selection, SOCIAL_GROUP).packageNames).toEqual([
    'uninstalled',
  ]);
});

test('does not count an uninstalled package', () => {
  const selection = {packageNames: ['chirp', 'uninstalled'], categories: []};

  expect(countSelectedApps(selection, APPS)).toBe(1);
});

test('includes an app installed after its category was selected', () => {
  const selection = {packageNames: ['chirp'], categories: ['social']};

  expect(includeCategoryMembers(selection, APPS)).toEqual(SOCIAL_SELECTION);
});

test('groups apps by category, with uncategorized apps last', () => {
  expect(groupApps(APPS, [])).toEqual([
    SOCIAL_GROUP,
    {category: 'video', apps: [LOOPY]},
    OTHER_GROUP,
  ]);
});

test('sorts labels regardless of letter case and accents', () => {
  const apps = ['Zine', 'Écho', 'album'].map(label => createApp(label, 'news'));

  const [group] = groupApps(apps, []);

  expect(group.apps.map(app => app.label)).toEqual(['album', 'Écho', 'Zine']);
});

test('keeps a group for a selected category with no installed app', () => {
  expect(groupApps([], ['game'])).toEqual([{category: 'game', apps: []}]);
});
