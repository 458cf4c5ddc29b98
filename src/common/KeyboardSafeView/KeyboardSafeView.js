import {KeyboardAvoidingView} from 'react-native';

/**
 * Pads a full-window view by its overlap with the keyboard, which resizes the
 * window on neither iOS nor edge-to-edge Android. `bottomInset` is padding that
 * the content already has, and that the keyboard may cover.
 */
const KeyboardSafeView = ({bottomInset, ...props}) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={-bottomInset}
    {...props}
  />
);

export default KeyboardSafeView;
