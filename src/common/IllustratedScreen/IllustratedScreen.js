import {useEffect, useRef} from 'react';
import Entrance from 'common/Entrance/Entrance';
import Screen from 'common/Screen/Screen';
import ScreenIntro from 'common/ScreenIntro/ScreenIntro';
import useAnnouncement from 'hooks/useAnnouncement';
import useIsKeyboardVisible from 'hooks/useIsKeyboardVisible';
import useIsShortWindow from 'hooks/useIsShortWindow';
import styles from './styles';

/**
 * A Screen that opens with `scene`, which takes the height that the content
 * leaves. With `hasTextInput`, the scene yields all of it to the keyboard.
 */
const IllustratedScreen = ({
  scene,
  title,
  message,
  hasTextInput = false,
  children,
  ...props
}) => {
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef(null);
  useAnnouncement(title);

  // Runs after every render, so that a new error also stays above the keyboard.
  useEffect(() => {
    if (hasTextInput && isKeyboardVisible) {
      scrollViewRef.current.scrollToEnd();
    }
  });

  return (
    <Screen {...props} scrollViewRef={scrollViewRef}>
      <Entrance
        style={[
          styles.scene,
          hasTextInput && styles.collapsibleScene,
          !isShortWindow && styles.sceneMargin,
        ]}>
        {scene}
      </Entrance>
      <ScreenIntro title={title} message={message} />
      {children}
    </Screen>
  );
};

export default IllustratedScreen;
