import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import LegalLinks from 'common/LegalLinks/LegalLinks';
import Screen from 'common/Screen/Screen';
import ScreenIntro from 'common/ScreenIntro/ScreenIntro';
import SignInButton from 'common/SignInButton/SignInButton';
import SignInProblem from 'common/SignInProblem/SignInProblem';
import useAsyncAction from 'hooks/useAsyncAction';
import useIsShortWindow from 'hooks/useIsShortWindow';
import strings from 'localization/strings';
import {ROUTE_EMAIL_ENTRY} from 'navigation/routes';
import {selectIsOnline} from 'store/app/appSelectors';
import {signInWithProvider} from 'store/auth/authThunks';
import {selectHasBlockedSet} from 'store/settings/settingsSelectors';
import SignedOutOverride from './SignedOutOverride';
import StatusBarBackdrop from './StatusBarBackdrop';
import styles from './styles';
import WelcomeHero from './WelcomeHero';

const PROVIDERS = ['apple', 'google'];

const Welcome = ({navigation}) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasBlockedSet = useSelector(selectHasBlockedSet);
  const isShortWindow = useIsShortWindow();
  const [lastProvider, setLastProvider] = useState(null);
  const [error, setError] = useState(null);

  const [signIn, isPending] = useAsyncAction(provider => {
    setError(null);
    setLastProvider(provider);
    return dispatch(signInWithProvider(provider));
  }, setError);

  const openEmailEntry = () => {
    setError(null);
    navigation.navigate(ROUTE_EMAIL_ENTRY);
  };

  // SignInProblem takes the space of the explanation.
  const explanation = isOnline && !error ? strings.auth.explanation : null;

  return (
    <Screen
      header={<StatusBarBackdrop />}
      hasPadding={false}
      edges={['bottom']}
      statusBarStyle="light-content">
      <WelcomeHero />
      <View style={[styles.content, isShortWindow && styles.compactContent]}>
        <ScreenIntro
          title={strings.auth.promise}
          message={hasBlockedSet ? strings.auth.blockingContinues : explanation}
        />
        <View style={isShortWindow ? styles.compactActions : styles.actions}>
          <SignInProblem error={error} />
          {PROVIDERS.map(provider => (
            <SignInButton
              key={provider}
              provider={provider}
              isCompact={isShortWindow}
              isLoading={isPending && provider === lastProvider}
              disabled={!isOnline || (isPending && provider !== lastProvider)}
              onPress={() => signIn(provider)}
            />
          ))}
          <Button
            variant="secondary"
            icon="email-outline"
            label={strings.auth.continueWithEmail}
            isCompact={isShortWindow}
            disabled={!isOnline || isPending}
            onPress={openEmailEntry}
          />
        </View>
      </View>
      <View style={styles.links}>
        {hasBlockedSet ? <SignedOutOverride /> : null}
        <LegalLinks />
      </View>
    </Screen>
  );
};

export default Welcome;
