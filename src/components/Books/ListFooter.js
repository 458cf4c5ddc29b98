import {useSelector} from 'react-redux';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import {TextCaption} from 'common/Text/Text';
import {FREE_BOOK_COUNT} from 'domain/book';
import strings from 'localization/strings';
import {selectIsPremium} from 'store/billing/billingSelectors';

const text = strings.books;

const ListFooter = ({bookCount, onUpgrade}) => {
  const isPremium = useSelector(selectIsPremium);
  const hasLockedBooks = bookCount > FREE_BOOK_COUNT;

  if (isPremium) {
    return bookCount > 1 ? (
      <TextCaption align="center">{text.switchHint}</TextCaption>
    ) : null;
  }

  return (
    <ListSection>
      <ListRow
        icon="crown"
        tone="warning"
        title={hasLockedBooks ? text.lapsedTitle : text.upgradeTitle}
        subtitle={hasLockedBooks ? text.lapsedMessage : text.upgradeMessage}
        onPress={onUpgrade}
      />
    </ListSection>
  );
};

export default ListFooter;
