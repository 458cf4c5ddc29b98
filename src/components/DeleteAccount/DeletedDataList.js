import {useSelector} from 'react-redux';
import IconList from 'common/IconList/IconList';
import strings from 'localization/strings';
import {selectBooks} from 'store/books/booksSelectors';
import {
  selectCompanionName,
  selectTotalPages,
} from 'store/companion/companionSelectors';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';

const {deletion} = strings.settings;

const DeletedDataList = () => {
  const bookCount = useSelector(selectBooks).length;
  const totalPages = useSelector(selectTotalPages);
  const balanceSeconds = useSelector(selectBalanceSeconds);
  const companionName = useSelector(selectCompanionName);

  return (
    <IconList
      iconColor="danger"
      items={[
        {
          icon: 'bookshelf',
          text: deletion.formatHistoryLoss(bookCount, totalPages),
        },
        {
          icon: 'timer-outline',
          text: deletion.formatBalanceLoss(balanceSeconds),
        },
        {icon: 'paw', text: deletion.formatCompanionLoss(companionName)},
        {icon: 'shield-off-outline', text: deletion.blockingLoss},
      ]}
    />
  );
};

export default DeletedDataList;
