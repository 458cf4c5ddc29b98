import Screen from 'common/Screen/Screen';

const EmailEntry = () => <Screen testID="EmailEntry" />;

export default EmailEntry;
