import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATIONS_MS = {success: 2500, info: 4000, error: 5000};

/** Shows and speaks `message`. `type` is 'success', 'error' or 'info'. */
const showToast = ({type = 'info', message}) => {
  Toast.show({type, text1: message, visibilityTime: DURATIONS_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
};

export default showToast;
