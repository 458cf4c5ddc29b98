import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import ThemeProvider from 'theme/ThemeProvider';

/** The frame of every camera state, dark in both themes. */
const CameraScreen = ({title, onClose, headerRight, footer, children}) => (
  <ThemeProvider colorScheme="dark">
    <Screen
      backgroundColor="cameraBackground"
      header={<Header title={title} onClose={onClose} right={headerRight} />}
      footer={footer}>
      {children}
    </Screen>
  </ThemeProvider>
);

export default CameraScreen;
