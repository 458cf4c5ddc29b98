import {useState} from 'react';
import {useDispatch} from 'react-redux';
import ConfirmationSheet from 'common/ConfirmationSheet/ConfirmationSheet';
import ListRow from 'common/ListRow/ListRow';
import useAsyncAction from 'hooks/useAsyncAction';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {signOut} from 'store/auth/authThunks';

const {account} = strings.settings;

const SignOutRow = () => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState(null);
  const [confirmSignOut, isPending] = useAsyncAction(
    () => dispatch(signOut()),
    setError,
  );

  const openConfirmation = () => {
    setError(null);
    setIsConfirming(true);
  };

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={account.signOut}
        hasChevron={false}
        onPress={openConfirmation}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="logout"
        title={account.signOutTitle}
        message={account.signOutMessage}
        error={error && getErrorMessage(error)}
        confirmLabel={account.confirmSignOut}
        cancelLabel={account.cancelSignOut}
        isLoading={isPending}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SignOutRow;
