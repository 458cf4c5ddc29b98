import Screen from 'common/Screen/Screen';

const Welcome = () => <Screen testID="Welcome" />;

export default Welcome;
