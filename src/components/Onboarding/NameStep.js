import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import {TextCaption} from 'common/Text/Text';
import TextField from 'common/TextField/TextField';
import {MAX_COMPANION_NAME_LENGTH} from 'domain/companion';
import {countCharacters} from 'domain/text';
import useAsyncAction from 'hooks/useAsyncAction';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {saveCompanionName} from 'store/companion/companionThunks';
import NameScene from './scenes/NameScene';
import useStyles from './styles';

const NameStep = ({header, name, onChangeName}) => {
  const dispatch = useDispatch();
  const styles = useStyles();
  const [error, setError] = useState(null);
  const [saveName, isPending] = useAsyncAction(
    () => dispatch(saveCompanionName(name)),
    setError,
  );
  const characterCount = countCharacters(name);
  const text = strings.onboarding.name;

  const changeName = newName => {
    setError(null);
    onChangeName(newName);
  };

  return (
    <IllustratedScreen
      hasTextInput
      header={header}
      scene={<NameScene isNamed={characterCount > 0} />}
      title={text.title}
      message={text.message}
      footer={
        <Button label={text.finish} isLoading={isPending} onPress={saveName} />
      }>
      <TextField
        label={text.label}
        placeholder={text.placeholder}
        value={name}
        error={error && getErrorMessage(error)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={saveName}
        right={
          <TextCaption
            color={
              characterCount > MAX_COMPANION_NAME_LENGTH
                ? 'danger'
                : 'textMuted'
            }
            style={styles.counter}>
            {strings.common.formatCharacterCount(
              characterCount,
              MAX_COMPANION_NAME_LENGTH,
            )}
          </TextCaption>
        }
      />
      <View style={styles.suggestions}>
        {text.suggestions.map(suggestion => (
          <Button
            key={suggestion}
            isCompact
            variant="secondary"
            label={suggestion}
            onPress={() => changeName(suggestion)}
            style={[
              styles.suggestion,
              suggestion === name && styles.selectedSuggestion,
            ]}
          />
        ))}
      </View>
    </IllustratedScreen>
  );
};

export default NameStep;
