import Screen from 'common/Screen/Screen';

const Paywall = () => <Screen testID="Paywall" />;

export default Paywall;
