import {useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import useAnnouncement from 'common/Announcement/useAnnouncement';
import Screen from 'common/Screen/Screen';
import Introduction from './Introduction';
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
  const scrollViewRef = useRef(null);
  useAnnouncement(title);

  useEffect(() => {
    if (!hasTextInput) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [hasTextInput]);

  return (
    <Screen {...props} scrollViewRef={scrollViewRef}>
      <View style={[styles.scene, hasTextInput && styles.collapsibleScene]}>
        {scene}
      </View>
      <Introduction title={title} message={message} />
      {children}
    </Screen>
  );
};

export default IllustratedScreen;
