import Screen from 'common/Screen/Screen';

const Settings = () => <Screen testID="Settings" />;

export default Settings;
