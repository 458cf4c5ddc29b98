import {Modal, Pressable, ScrollView, View} from 'react-native';
import Animated, {cubicBezier} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import KeyboardSafeView from 'common/KeyboardSafeView/KeyboardSafeView';
import useAnimationStyle from 'theme/useAnimationStyle';
import SheetHeader from './SheetHeader';
import useStyles from './styles';

const SLIDE_IN = {
  animationName: {
    from: {transform: [{translateY: 160}]},
    to: {transform: [{translateY: 0}]},
  },
  animationDuration: 320,
  animationTimingFunction: cubicBezier(0.2, 0.9, 0.3, 1),
};

/** `onClose` runs on the close button, a tap on the scrim and Android's back. */
const Sheet = ({
  isVisible,
  title,
  hasHeader = true,
  onClose,
  footer,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideIn = useAnimationStyle(SLIDE_IN);
  const handleClose = () => onClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={handleClose}>
      <KeyboardSafeView
        bottomInset={insets.bottom}
        style={[styles.container, {paddingTop: insets.top}]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={handleClose}
          style={styles.scrim}
        />
        <Animated.View
          onAccessibilityEscape={handleClose}
          style={[styles.panel, {paddingBottom: insets.bottom}, slideIn]}>
          {hasHeader ? (
            <SheetHeader title={title} onClose={handleClose} />
          ) : null}
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardSafeView>
    </Modal>
  );
};

export default Sheet;
