import {useState} from 'react';
import Button from 'common/Button/Button';
import MailScene from 'common/FoxScene/MailScene';
import Header from 'common/Header/Header';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import SignInProblem from 'common/SignInProblem/SignInProblem';
import TextField from 'common/TextField/TextField';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {ROUTE_CODE_ENTRY} from 'navigation/routes';
import normalizeEmail from './normalizeEmail';
import useCodeRequest from './useCodeRequest';

const EmailEntry = ({navigation}) => {
  const requestCode = useCodeRequest();
  const [text, setText] = useState('');
  const [fieldMessage, setFieldMessage] = useState(null);
  const [requestError, setRequestError] = useState(null);

  const handleError = error =>
    error.code === 'invalidEmail'
      ? setFieldMessage(strings.errors.invalidEmail)
      : setRequestError(error);

  const [submitEmail, isPending] = useAsyncAction(async () => {
    const email = normalizeEmail(text);
    setRequestError(null);
    if (!email) {
      setFieldMessage(strings.auth.emailRequired);
      return;
    }
    const params = await requestCode(email);
    if (navigation.isFocused()) {
      navigation.navigate(ROUTE_CODE_ENTRY, params);
    }
  }, handleError);

  const handleChangeText = newText => {
    setText(newText);
    setFieldMessage(null);
  };

  return (
    <IllustratedScreen
      hasTextInput
      header={<Header onBack={navigation.goBack} />}
      scene={<MailScene />}
      title={strings.auth.emailTitle}
      message={strings.auth.emailMessage}
      footer={
        <Button
          label={strings.auth.sendCode}
          isLoading={isPending}
          onPress={submitEmail}
        />
      }>
      <TextField
        autoFocus
        label={strings.auth.emailLabel}
        placeholder={strings.auth.emailPlaceholder}
        icon="email-outline"
        value={text}
        error={fieldMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submitEmail}
      />
      <SignInProblem error={requestError} />
    </IllustratedScreen>
  );
};

export default EmailEntry;
