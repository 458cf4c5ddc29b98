import Screen from 'common/Screen/Screen';

const Onboarding = () => <Screen testID="Onboarding" />;

export default Onboarding;
