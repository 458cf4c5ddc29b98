import pluralize from 'localization/pluralize';

const formatApps = count => pluralize(count, 'app', 'apps');

/** Lists the nonzero counts, as in "4 apps" or "2 apps, 1 category". */
const formatSummary = ({applicationCount, categoryCount, webDomainCount}) => {
  const parts = [
    applicationCount > 0 && formatApps(applicationCount),
    categoryCount > 0 && pluralize(categoryCount, 'category', 'categories'),
    webDomainCount > 0 && pluralize(webDomainCount, 'website', 'websites'),
  ];
  return parts.filter(Boolean).join(', ') || 'No apps';
};

export default {
  formatApps,
  formatSummary,

  pickerTitle: 'Apps to lock',
  searchLabel: 'Search apps',
  searchPlaceholder: 'App name',
  clearSearch: 'Clear search',
  categories: {
    social: 'Social',
    video: 'Video',
    game: 'Games',
    news: 'News',
    audio: 'Music and audio',
    image: 'Photos',
    maps: 'Maps and travel',
    productivity: 'Productivity',
    other: 'Other apps',
  },
  formatGroupCount: (selectedCount, appCount) =>
    selectedCount > 0
      ? `${selectedCount} of ${formatApps(appCount)}`
      : formatApps(appCount),
  wholeCategory: 'Includes new installs',
  formatSelectedCount: count => `${formatApps(count)} selected`,
  selectionRequired: 'Choose at least one app',
  lockedByStrictMode: 'Kept by Strict Mode',
  strictModeTitle: 'Strict Mode is on',
  formatStrictModeMessage: time =>
    `You can add apps, but not remove them until ${time}.`,
  loadFailedTitle: "Couldn't list your apps",
  loadFailedMessage: 'Nothing has changed. Please try again.',
  noAppsTitle: 'No apps to lock yet',
  noAppsMessage: 'Apps that you install will show up here.',
  noResultsTitle: 'No app by that name',
  protectedApps: 'Phone, Settings and emergency apps always stay open.',
  discardMessage: 'Your list will stay as it was.',
};
