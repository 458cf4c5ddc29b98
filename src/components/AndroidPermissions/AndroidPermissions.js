import Screen from 'common/Screen/Screen';

const AndroidPermissions = () => <Screen testID="AndroidPermissions" />;

export default AndroidPermissions;
