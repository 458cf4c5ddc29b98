import Screen from 'common/Screen/Screen';

const EditBook = () => <Screen testID="EditBook" />;

export default EditBook;
