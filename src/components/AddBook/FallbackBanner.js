import Banner from 'common/Banner/Banner';
import strings from 'localization/strings';

const STATUS_ICONS = {
  offline: 'wifi-off',
  failed: 'cloud-alert-outline',
  notFound: 'book-search-outline',
  tooLong: 'text-long',
};

export const isFallbackStatus = status => status in STATUS_ICONS;

/** Says why `search`, from useBookSearch, fell back to manual entry. */
const FallbackBanner = ({search: {status, retrySearch}}) => (
  <Banner
    tone="warning"
    icon={STATUS_ICONS[status]}
    title={strings.books.search.fallbackTitles[status]}
    message={strings.books.search.fallbackMessage}
    actionLabel={status === 'failed' ? strings.common.retry : null}
    onAction={retrySearch}
  />
);

export default FallbackBanner;
