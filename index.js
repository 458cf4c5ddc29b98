// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import createPhoneServices from 'services/createPhoneServices';
import {name as appName} from './app.json';
import App from './src/app';

const services = createPhoneServices();

const PhoneApp = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => PhoneApp);
