import Screen from 'common/Screen/Screen';

const Scan = () => <Screen testID="Scan" />;

export default Scan;
