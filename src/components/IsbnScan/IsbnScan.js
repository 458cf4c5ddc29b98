import Screen from 'common/Screen/Screen';

const IsbnScan = () => <Screen testID="IsbnScan" />;

export default IsbnScan;
