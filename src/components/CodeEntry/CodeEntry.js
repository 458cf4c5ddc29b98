import {useState} from 'react';
import {Text} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import MailScene from 'common/FoxScene/MailScene';
import Header from 'common/Header/Header';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import SignInProblem from 'common/SignInProblem/SignInProblem';
import showToast from 'common/Toast/showToast';
import useCodeRequest from 'components/EmailEntry/useCodeRequest';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {verifyEmailCode} from 'store/auth/authThunks';
import CodeField from './CodeField';
import CodeStatus from './CodeStatus';
import {CODE_LENGTH} from './parseCodeInput';
import ResendButton from './ResendButton';
import useStyles from './styles';

const REJECTION_ERROR_CODES = ['invalidCode', 'codeExpired'];

const CodeEntry = ({navigation, route}) => {
  const {email, isCodeSent, resendAt} = route.params;
  const dispatch = useDispatch();
  const styles = useStyles();
  const {haptics} = useServices();
  const requestCode = useCodeRequest();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const isCodeRejected = REJECTION_ERROR_CODES.includes(error?.code);
  const requestError = isCodeRejected ? null : error;

  const [verifyCode, isVerifying] = useAsyncAction(
    enteredCode => {
      setError(null);
      return dispatch(verifyEmailCode(email, enteredCode));
    },
    verificationError => {
      haptics.playError();
      setError(verificationError);
    },
  );

  const [resendCode, isResending] = useAsyncAction(async () => {
    const params = await requestCode(email);
    navigation.setParams(params);
    if (params.isCodeSent) {
      setCode('');
      setError(null);
      showToast({type: 'success', message: strings.auth.codeResent});
    }
  });

  const handleChangeCode = newCode => {
    // A read-only input would close the keyboard, so edits are ignored instead.
    if (isVerifying || newCode === code) {
      return;
    }
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH) {
      verifyCode(newCode);
    }
  };

  return (
    <IllustratedScreen
      hasTextInput
      header={<Header onBack={navigation.goBack} />}
      scene={<MailScene isOpen />}
      title={strings.auth.codeTitle}
      message={
        <>
          {isCodeSent ? strings.auth.codeSentTo : strings.auth.codeNotSentTo}
          {'\n'}
          <Text style={styles.email}>{email}</Text>
        </>
      }
      footer={
        requestError ? (
          <Button
            label={strings.common.retry}
            onPress={() => verifyCode(code)}
          />
        ) : null
      }>
      <CodeField
        code={code}
        isInvalid={isCodeRejected}
        onChangeCode={handleChangeCode}
      />
      <SignInProblem error={requestError} />
      {requestError ? null : (
        <>
          <CodeStatus isVerifying={isVerifying} error={error} />
          <ResendButton
            resendAt={resendAt}
            isLoading={isResending}
            onPress={resendCode}
          />
        </>
      )}
    </IllustratedScreen>
  );
};

export default CodeEntry;
