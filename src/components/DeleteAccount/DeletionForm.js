import {useState} from 'react';
import {useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import PhraseField from 'common/PhraseField/PhraseField';
import {matchesPhrase} from 'domain/text';
import strings from 'localization/strings';
import {selectIsOnline} from 'store/app/appSelectors';

const {deletion} = strings.settings;

const DeletionForm = ({isPending, onSubmit}) => {
  const isOnline = useSelector(selectIsOnline);
  const [phrase, setPhrase] = useState('');
  const isMatch = matchesPhrase(phrase, deletion.phrase);

  return (
    <>
      {isOnline ? (
        <PhraseField
          label={deletion.phraseLabel}
          value={phrase}
          isMatch={isMatch}
          onChangeText={setPhrase}
        />
      ) : (
        <Banner tone="warning" icon="wifi-off" message={deletion.offline} />
      )}
      <Button
        variant="danger"
        label={deletion.confirm}
        disabled={!isMatch || !isOnline}
        isLoading={isPending}
        onPress={onSubmit}
      />
    </>
  );
};

export default DeletionForm;
