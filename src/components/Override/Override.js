import Screen from 'common/Screen/Screen';

const Override = () => <Screen testID="Override" />;

export default Override;
