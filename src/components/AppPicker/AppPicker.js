import Screen from 'common/Screen/Screen';

const AppPicker = () => <Screen testID="AppPicker" />;

export default AppPicker;
