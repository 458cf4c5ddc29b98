import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {spacing} from 'theme/metrics';
import ToastMessage from './ToastMessage';

const NO_ANIMATION = {type: 'timing', duration: 0};

const renderToast = ({type, text1, isVisible, hide}) => (
  <ToastMessage
    type={type}
    message={text1}
    isVisible={isVisible}
    onDismiss={hide}
  />
);

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/** Displays what `showToast` sends. Render it once, after the navigator. */
const AppToast = () => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}

      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
};

export default AppToast;
