import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import CompanionNameField from 'common/CompanionNameField/CompanionNameField';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import {countCharacters} from 'domain/text';
import useAsyncAction from 'hooks/useAsyncAction';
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
      <CompanionNameField
        placeholder={text.placeholder}
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={saveName}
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
