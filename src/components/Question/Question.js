import Screen from 'common/Screen/Screen';

const Question = () => <Screen testID="Question" />;

export default Question;
