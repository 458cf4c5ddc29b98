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

export default {formatApps, formatSummary};
