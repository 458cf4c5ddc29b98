// Letters whose stroke or ligature Unicode does not decompose.
const BASE_LETTERS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Drops letter case, accents, spaces and punctuation. */
const createSearchKey = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{M}\p{P}\p{Cf}]/gu, '')
    .replace(/[^a-z0-9]/g, letter => BASE_LETTERS[letter] ?? letter);

/** Flattens `groups` to a header row per group, followed by a row per app. */
export const createRows = groups =>
  groups.flatMap(group => [
    {type: 'group', key: `group:${group.category}`, group},
    ...group.apps.map(app => ({
      type: 'app',
      key: app.packageName,
      app,
      searchKey: createSearchKey(app.label),
    })),
  ]);

/** A search omits headers, because toggling one would change hidden apps. */
export const filterRows = (rows, query) => {
  const queryKey = createSearchKey(query);
  return queryKey
    ? rows.filter(row => row.searchKey?.includes(queryKey))
    : rows;
};
