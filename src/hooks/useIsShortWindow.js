import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns true if illustrations must shrink, on a small phone or with large text. */
const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};

export default useIsShortWindow;
