import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `message` through the screen reader whenever it changes. */
const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};

export default useAnnouncement;
