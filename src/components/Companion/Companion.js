import Screen from 'common/Screen/Screen';

const Companion = () => <Screen testID="Companion" />;

export default Companion;
