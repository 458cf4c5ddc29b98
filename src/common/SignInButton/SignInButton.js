import GoogleMark from 'assets/brands/google.svg';
import Button from 'common/Button/Button';
import strings from 'localization/strings';
import useStyles from './styles';

/** A button in the colours that `provider` ('apple' or 'google') requires. */
const SignInButton = ({provider, ...props}) => {
  const styles = useStyles();

  return provider === 'apple' ? (
    <Button
      {...props}
      label={strings.common.continueWithApple}
      icon="apple"
      color="onAppleButton"
      style={styles.apple}
    />
  ) : (
    <Button
      {...props}
      label={strings.common.continueWithGoogle}
      left={<GoogleMark width={20} height={20} />}
      color="onGoogleButton"
      style={styles.google}
    />
  );
};

export default SignInButton;
