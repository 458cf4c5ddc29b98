import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import FieldError from 'common/FieldError/FieldError';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import useBlockedSetEditor from 'hooks/useBlockedSetEditor';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {selectSelectionSummary} from 'store/settings/settingsSelectors';
import AppsScene from './scenes/AppsScene';
import {selectHasValidBlockedSet} from './steps';

const AppsStep = ({header, onContinue}) => {
  const hasBlockedSet = useSelector(selectHasValidBlockedSet);
  const summary = useSelector(selectSelectionSummary);
  const [error, setError] = useState(null);
  const [editBlockedSet, isPending] = useBlockedSetEditor(setError);
  const text = strings.onboarding.apps;

  const openPicker = () => {
    setError(null);
    editBlockedSet();
  };

  return (
    <IllustratedScreen
      header={header}
      scene={<AppsScene isHappy={hasBlockedSet} />}
      title={text.title}
      message={text.message}
      footer={
        <Button
          label={hasBlockedSet ? strings.common.continue : text.choose}
          isLoading={isPending}
          onPress={hasBlockedSet ? onContinue : openPicker}
        />
      }>
      <ListSection>
        {hasBlockedSet ? (
          <ListRow
            icon="lock"
            title={strings.blockedSet.formatSummary(summary)}
            subtitle={text.chosenSubtitle}
            onPress={openPicker}
          />
        ) : (
          <ListRow
            icon="apps"
            tone="neutral"
            title={text.emptyTitle}
            subtitle={text.emptySubtitle}
            onPress={openPicker}
          />
        )}
      </ListSection>
      {error ? <FieldError message={getErrorMessage(error)} /> : null}
    </IllustratedScreen>
  );
};

export default AppsStep;
