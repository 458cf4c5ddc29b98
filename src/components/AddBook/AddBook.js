import Screen from 'common/Screen/Screen';

const AddBook = () => <Screen testID="AddBook" />;

export default AddBook;
