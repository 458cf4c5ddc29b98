import Screen from 'common/Screen/Screen';

const Home = () => <Screen testID="Home" />;

export default Home;
