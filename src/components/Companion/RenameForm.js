import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import CompanionNameField from 'common/CompanionNameField/CompanionNameField';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {saveCompanionName} from 'store/companion/companionThunks';

const RenameForm = ({name, onChangeName, onSaved}) => {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  const [submitName, isPending] = useAsyncAction(async () => {
    await dispatch(saveCompanionName(name));
    onSaved();
  }, setError);

  const handleChangeText = newName => {
    onChangeName(newName);
    setError(null);
  };

  return (
    <>
      <CompanionNameField
        autoFocus
        value={name}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={submitName}
      />
      <Button
        label={strings.common.save}
        isLoading={isPending}
        onPress={submitName}
      />
    </>
  );
};

export default RenameForm;
