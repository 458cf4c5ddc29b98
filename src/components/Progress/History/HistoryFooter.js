import {ActivityIndicator} from 'react-native';
import Banner from 'common/Banner/Banner';
import BookRowsSkeleton from 'common/BookRowsSkeleton/BookRowsSkeleton';
import {TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';

const text = strings.progress.history;

/** `history` is the result of useHistory. */
const HistoryFooter = ({history: {scans, status, retryLoading}}) => {
  const {colors} = useTheme();

  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        message={text.loadFailed}
        actionLabel={strings.common.retry}
        onAction={retryLoading}
      />
    );
  }
  if (status === 'complete') {
    return <TextCaption align="center">{text.deleteHint}</TextCaption>;
  }
  return scans.length === 0 ? (
    <BookRowsSkeleton />
  ) : (
    <ActivityIndicator
      aria-label={strings.common.loading}
      color={colors.textMuted}
    />
  );
};

export default HistoryFooter;
