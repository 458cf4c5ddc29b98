import {useState} from 'react';
import IconButton from 'common/IconButton/IconButton';
import Sheet from 'common/Sheet/Sheet';
import strings from 'localization/strings';
import RenameForm from './RenameForm';

const RenameButton = ({savedName}) => {
  const [isEditing, setIsEditing] = useState(false);
  // Held outside the sheet, so that closing it by accident loses no text.
  const [draftName, setDraftName] = useState(savedName);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <IconButton
        icon="pencil-outline"
        aria-label={strings.companion.rename}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={strings.companion.rename}
        onClose={closeSheet}>
        <RenameForm
          name={draftName}
          onChangeName={setDraftName}
          onSaved={closeSheet}
        />
      </Sheet>
    </>
  );
};

export default RenameButton;
