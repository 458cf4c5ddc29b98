import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import KeyboardSafeView from 'common/KeyboardSafeView/KeyboardSafeView';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

/** The root of every screen. `header` and `footer` stay outside the scroll view. */
const Screen = ({
  header,
  footer,
  children,
  isScrollable = true,
  hasPadding = true,
  edges = ['top', 'bottom'],
  backgroundColor = 'background',
  statusBarStyle,
  contentStyle,
  scrollViewRef,
  testID,
}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bodyStyle = [hasPadding && styles.paddedBody, contentStyle];
  const defaultStatusBarStyle = isDark ? 'light-content' : 'dark-content';

  return (
    <KeyboardSafeView
      testID={testID}
      bottomInset={safeAreaStyle.paddingBottom}
      style={[styles.fill, {backgroundColor: colors[backgroundColor]}]}>
      <StatusBar barStyle={statusBarStyle ?? defaultStatusBarStyle} />
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, bodyStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, bodyStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardSafeView>
  );
};

export default Screen;
