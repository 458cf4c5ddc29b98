import Screen from 'common/Screen/Screen';

const Progress = () => <Screen testID="Progress" />;

export default Progress;
