const numberFormat = new Intl.NumberFormat('en-US');

/** Returns `count` with its noun, as in "1 page" or "1,000 pages". */
const pluralize = (count, singular, plural) =>
  `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;

export default pluralize;
