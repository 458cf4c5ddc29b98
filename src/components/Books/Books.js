import Screen from 'common/Screen/Screen';

const Books = () => <Screen testID="Books" />;

export default Books;
