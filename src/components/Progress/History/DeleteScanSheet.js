import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmationSheet from 'common/ConfirmationSheet/ConfirmationSheet';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {selectCompanionName} from 'store/companion/companionSelectors';
import {deleteScan} from 'store/ledger/ledgerThunks';
import roundToMinutes from '../roundToMinutes';
import ScanCard from './ScanCard';

const text = strings.progress.history;

const DeleteScanSheet = ({scan, onDeleted, onClose}) => {
  const dispatch = useDispatch();
  const companionName = useSelector(selectCompanionName);
  const [error, setError] = useState(null);
  const minutes = roundToMinutes(scan.earnedSeconds);

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteScan(scan.id));
    onDeleted(scan.id);
    onClose();
    showToast({type: 'success', message: text.deleted});
  }, setError);

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={text.deleteTitle}
      message={text.formatDeleteMessage(minutes, companionName)}
      error={error && getErrorMessage(error)}
      confirmLabel={text.deletePage}
      cancelLabel={text.keepPage}
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}>
      <ScanCard role="group" scan={scan} />
    </ConfirmationSheet>
  );
};

export default DeleteScanSheet;
