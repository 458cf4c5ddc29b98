import Screen from 'common/Screen/Screen';

const CodeEntry = () => <Screen testID="CodeEntry" />;

export default CodeEntry;
