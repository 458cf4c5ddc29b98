import Button from 'common/Button/Button';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import ScreenIntro from 'common/ScreenIntro/ScreenIntro';
import StateMessage from 'common/StateMessage/StateMessage';
import strings from 'localization/strings';
import BillingNotice from './BillingNotice';
import DeletedDataList from './DeletedDataList';
import DeletionForm from './DeletionForm';
import useAccountDeletion from './useAccountDeletion';

const {deletion} = strings.settings;

const DeleteAccount = ({navigation}) => {
  const {requestDeletion, isPending, isDeferred} = useAccountDeletion();
  const header = <Header title={deletion.title} onBack={navigation.goBack} />;

  if (isDeferred) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={strings.common.retry}
            isLoading={isPending}
            onPress={requestDeletion}
          />
        }>
        <StateMessage
          icon="cloud-clock-outline"
          tone="warning"
          title={deletion.deferredTitle}
          message={deletion.deferredMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <DeletionForm isPending={isPending} onSubmit={requestDeletion} />
      }>
      <ScreenIntro
        icon="trash-can-outline"
        iconSize={96}
        tone="danger"
        title={deletion.headline}
        message={deletion.message}
      />
      <DeletedDataList />
      <BillingNotice />
    </Screen>
  );
};

export default DeleteAccount;
