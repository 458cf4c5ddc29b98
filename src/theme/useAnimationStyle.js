import {useReducedMotion} from 'react-native-reanimated';

/** Returns a Reanimated CSS animation or transition, or null under Reduce Motion. */
const useAnimationStyle = style => (useReducedMotion() ? null : style);

export default useAnimationStyle;
