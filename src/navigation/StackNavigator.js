import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import AddBook from 'components/AddBook/AddBook';
import AndroidPermissions from 'components/AndroidPermissions/AndroidPermissions';
import AppPicker from 'components/AppPicker/AppPicker';
import Books from 'components/Books/Books';
import CodeEntry from 'components/CodeEntry/CodeEntry';
import Companion from 'components/Companion/Companion';
import DeleteAccount from 'components/DeleteAccount/DeleteAccount';
import EditBook from 'components/EditBook/EditBook';
import EmailEntry from 'components/EmailEntry/EmailEntry';
import Home from 'components/Home/Home';
import IsbnScan from 'components/IsbnScan/IsbnScan';
import Onboarding from 'components/Onboarding/Onboarding';
import Override from 'components/Override/Override';
import Paywall from 'components/Paywall/Paywall';
import Progress from 'components/Progress/Progress';
import Question from 'components/Question/Question';
import Scan from 'components/Scan/Scan';
import Settings from 'components/Settings/Settings';
import StrictMode from 'components/StrictMode/StrictMode';
import Welcome from 'components/Welcome/Welcome';
import {selectIsOnboardingComplete} from 'store/app/appSelectors';
import {selectIsSignedIn} from 'store/auth/authSelectors';
import * as routes from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false};
const BOTTOM_SLIDE_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const selectPhase = state => {
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  return selectIsOnboardingComplete(state) ? 'main' : 'onboarding';
};

// With Metro's inline requires, getComponent loads a screen when it first opens.
const StackNavigator = () => {
  const phase = useSelector(selectPhase);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {phase === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen
            name={routes.ROUTE_WELCOME}
            getComponent={() => Welcome}
          />
          <Stack.Screen
            name={routes.ROUTE_EMAIL_ENTRY}
            getComponent={() => EmailEntry}
          />
          <Stack.Screen
            name={routes.ROUTE_CODE_ENTRY}
            getComponent={() => CodeEntry}
          />
        </Stack.Group>
      )}
      {phase === 'onboarding' && (
        <Stack.Screen
          name={routes.ROUTE_ONBOARDING}
          getComponent={() => Onboarding}
        />
      )}
      {phase === 'main' && (
        <Stack.Group>
          <Stack.Screen name={routes.ROUTE_HOME} getComponent={() => Home} />
          <Stack.Screen
            name={routes.ROUTE_SCAN}
            getComponent={() => Scan}
            options={BOTTOM_SLIDE_OPTIONS}
          />
          <Stack.Screen
            name={routes.ROUTE_QUESTION}
            getComponent={() => Question}
          />
          <Stack.Screen name={routes.ROUTE_BOOKS} getComponent={() => Books} />
          <Stack.Screen
            name={routes.ROUTE_ADD_BOOK}
            getComponent={() => AddBook}
          />
          <Stack.Screen
            name={routes.ROUTE_EDIT_BOOK}
            getComponent={() => EditBook}
          />
          <Stack.Screen
            name={routes.ROUTE_ISBN_SCAN}
            getComponent={() => IsbnScan}
            options={BOTTOM_SLIDE_OPTIONS}
          />
          <Stack.Screen
            name={routes.ROUTE_PROGRESS}
            getComponent={() => Progress}
          />
          <Stack.Screen
            name={routes.ROUTE_COMPANION}
            getComponent={() => Companion}
          />
          <Stack.Screen
            name={routes.ROUTE_SETTINGS}
            getComponent={() => Settings}
          />
          <Stack.Screen
            name={routes.ROUTE_STRICT_MODE}
            getComponent={() => StrictMode}
          />
          <Stack.Screen
            name={routes.ROUTE_ANDROID_PERMISSIONS}
            getComponent={() => AndroidPermissions}
          />
          <Stack.Screen
            name={routes.ROUTE_PAYWALL}
            getComponent={() => Paywall}
            options={BOTTOM_SLIDE_OPTIONS}
          />
          <Stack.Screen
            name={routes.ROUTE_DELETE_ACCOUNT}
            getComponent={() => DeleteAccount}
          />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={phase}>
        <Stack.Screen
          name={routes.ROUTE_OVERRIDE}
          getComponent={() => Override}
        />
        <Stack.Screen
          name={routes.ROUTE_APP_PICKER}
          getComponent={() => AppPicker}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default StackNavigator;
