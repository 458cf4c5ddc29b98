import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import AppToast from 'common/Toast/AppToast';
import Launch from 'components/Launch/Launch';
import ErrorBoundary from 'components/Recovery/ErrorBoundary';
import {ServicesContext} from 'hooks/useServices';
import RootNavigation from 'navigation/RootNavigation';
import createStore from 'store/createStore';

/** The entry point provides `services` and the safe area insets. */
const App = ({services}) => {
  const [store] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ErrorBoundary>
            <Launch>
              <RootNavigation />
            </Launch>
          </ErrorBoundary>
          <AppToast />
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

export default App;
