import Screen from 'common/Screen/Screen';

const StrictMode = () => <Screen testID="StrictMode" />;

export default StrictMode;
