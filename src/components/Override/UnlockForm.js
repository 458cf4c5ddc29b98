import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import PhraseField from 'common/PhraseField/PhraseField';
import showToast from 'common/Toast/showToast';
import {matchesOverridePhrase} from 'domain/override';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {startOverride} from 'store/override/overrideThunks';

const UnlockForm = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const [phrase, setPhrase] = useState('');
  const [error, setError] = useState(null);
  const isMatch = matchesOverridePhrase(phrase);

  const [unlockApps, isPending] = useAsyncAction(async () => {
    setError(null);
    await dispatch(startOverride(phrase));
    haptics.playSuccess();
    showToast({type: 'success', message: strings.override.unlocked});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, setError);

  const handleChangeText = text => {
    setPhrase(text);
    setError(null);
  };

  return (
    <>
      <PhraseField
        label={strings.override.phraseLabel}
        value={phrase}
        isMatch={isMatch && !error}
        error={error && getErrorMessage(error)}
        onChangeText={handleChangeText}
        onSubmitEditing={unlockApps}
      />
      <Button
        label={strings.override.unlock}
        disabled={!isMatch}
        isLoading={isPending}
        onPress={unlockApps}
      />
    </>
  );
};

export default UnlockForm;
