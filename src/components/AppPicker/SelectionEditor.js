import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import DiscardConfirmation from 'common/DiscardConfirmation/DiscardConfirmation';
import {groupApps} from 'domain/androidSelection';
import useAsyncAction from 'hooks/useAsyncAction';
import useIsKeyboardVisible from 'hooks/useIsKeyboardVisible';
import useIsShortWindow from 'hooks/useIsShortWindow';
import strings from 'localization/strings';
import {saveBlockedSet} from 'store/settings/settingsThunks';
import AppList from './AppList';
import {createRows, filterRows} from './listRows';
import PickerScreen from './PickerScreen';
import SaveBar from './SaveBar';
import SearchField from './SearchField';
import useSelectionDraft from './useSelectionDraft';

const SelectionEditor = ({apps}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const draft = useSelectionDraft(apps);
  const [query, setQuery] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  // Created once, so that deselecting an empty category does not remove its row.
  const [allRows] = useState(() =>
    createRows(groupApps(apps, draft.selection.categories)),
  );
  const rows = useMemo(() => filterRows(allRows, query), [allRows, query]);

  const [saveSelection, isSaving] = useAsyncAction(async () => {
    await dispatch(saveBlockedSet(draft.token));
    setIsSaved(true);
  });

  // Runs after the render that disables DiscardConfirmation.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <PickerScreen
      isScrollable={false}
      hasPadding={false}
      footer={
        // Together with the keyboard, it would cover the search results.
        isShortWindow && isKeyboardVisible ? null : (
          <SaveBar
            apps={apps}
            selection={draft.selection}
            isSaving={isSaving}
            onSave={saveSelection}
          />
        )
      }>
      <SearchField query={query} onChangeQuery={setQuery} />
      <AppList rows={rows} draft={draft} hasApps={apps.length > 0} />
      <DiscardConfirmation
        hasChanges={draft.hasChanges && !isSaved}
        icon="playlist-remove"
        message={strings.blockedSet.discardMessage}
      />
    </PickerScreen>
  );
};

export default SelectionEditor;
