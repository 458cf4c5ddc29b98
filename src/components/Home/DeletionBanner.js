import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {deleteAccount} from 'store/auth/authDeletionThunks';
import {selectIsDeletionDeferred} from 'store/auth/authSelectors';

const DeletionBanner = () => {
  const dispatch = useDispatch();
  const isDeletionDeferred = useSelector(selectIsDeletionDeferred);
  const [retryDeletion] = useAsyncAction(() => dispatch(deleteAccount()));

  return isDeletionDeferred ? (
    <Banner
      tone="warning"
      title={strings.home.deletionDeferredTitle}
      message={strings.settings.deletion.deferredMessage}
      actionLabel={strings.common.retry}
      onAction={retryDeletion}
    />
  ) : null;
};

export default DeletionBanner;
