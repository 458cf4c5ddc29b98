// An Android selection token is JSON that the app's own picker writes and native
// code reads. iOS tokens are opaque.

export const EMPTY_SELECTION = {packageNames: [], categories: []};

export const createSelectionToken = ({packageNames, categories = []}) =>
  JSON.stringify({
    packageNames: [...packageNames].sort(),
    categories: [...categories].sort(),
  });

export const parseSelectionToken = token =>
  token ? JSON.parse(token) : EMPTY_SELECTION;

// Apps without a category. Blocking it would block most later installs.
const UNCATEGORIZED = 'other';

// In display order, with the categories that are most often blocked first.
const CATEGORIES = [
  'social',
  'video',
  'game',
  'news',
  'audio',
  'image',
  'maps',
  'productivity',
  UNCATEGORIZED,
];

const addItems = (items, addedItems) => [...new Set([...items, ...addedItems])];

const removeItems = (items, removedItems) =>
  items.filter(item => !removedItems.includes(item));

const getPackageNames = apps => apps.map(app => app.packageName);

export const mergeSelections = (selection, otherSelection) => ({
  packageNames: addItems(selection.packageNames, otherSelection.packageNames),
  categories: addItems(selection.categories, otherSelection.categories),
});

const deselectApps = (selection, {category, apps}) => ({
  packageNames: removeItems(selection.packageNames, getPackageNames(apps)),
  categories: removeItems(selection.categories, [category]),
});

/** Adds the apps that were installed after their category was selected. */
export const includeCategoryMembers = (selection, apps) => {
  const members = apps.filter(app =>
    selection.categories.includes(app.category),
  );
  return mergeSelections(selection, {
    packageNames: getPackageNames(members),
    categories: [],
  });
};

/**
 * Returns a {category, apps} group per category, with `apps` sorted by label.
 * An empty group is kept only for `selectedCategories`, so it can be deselected.
 */
export const groupApps = (apps, selectedCategories) => {
  const collator = new Intl.Collator();
  const sortedApps = [...apps].sort((app, otherApp) =>
    collator.compare(app.label, otherApp.label),
  );
  return CATEGORIES.map(category => ({
    category,
    apps: sortedApps.filter(app => app.category === category),
  })).filter(
    group =>
      group.apps.length > 0 || selectedCategories.includes(group.category),
  );
};

export const isAppSelected = (selection, app) =>
  selection.packageNames.includes(app.packageName);

export const countSelectedApps = (selection, apps) => {
  const packageNames = new Set(selection.packageNames);
  return apps.filter(app => packageNames.has(app.packageName)).length;
};

export const isGroupSelected = (selection, {category, apps}) =>
  category === UNCATEGORIZED
    ? countSelectedApps(selection, apps) === apps.length
    : selection.categories.includes(category);

/** Deselecting an app also drops its category, which would otherwise still block it. */
export const toggleApp = (selection, app) =>
  isAppSelected(selection, app)
    ? deselectApps(selection, {category: app.category, apps: [app]})
    : mergeSelections(selection, {
        packageNames: [app.packageName],
        categories: [],
      });

export const toggleGroup = (selection, group) =>
  isGroupSelected(selection, group)
    ? deselectApps(selection, group)
    : mergeSelections(selection, {
        packageNames: getPackageNames(group.apps),
        categories: removeItems([group.category], [UNCATEGORIZED]),
      });
