import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the window is too short for a sentence above four rows of choices. */
const useIsCompact = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;

export default useIsCompact;
