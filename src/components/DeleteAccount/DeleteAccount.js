import Screen from 'common/Screen/Screen';

const DeleteAccount = () => <Screen testID="DeleteAccount" />;

export default DeleteAccount;
