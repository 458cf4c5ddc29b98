import {NavigationContainer} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';

/** Returns the `{name, params}` of the screen in front. */
const getCurrentRoute = () =>
  screen.UNSAFE_getByType(NavigationContainer).props.ref.getCurrentRoute();

export default getCurrentRoute;
