import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  createSelectionToken,
  EMPTY_SELECTION,
  includeCategoryMembers,
  mergeSelections,
  parseSelectionToken,
  toggleApp,
  toggleGroup,
} from 'domain/androidSelection';
import {selectSelectionToken} from 'store/settings/settingsSelectors';
import {selectIsStrictModeActive} from 'store/strictMode/strictModeSelectors';

/** Holds an unsaved copy of the Blocked Set. `lockedSelection` is the part that Strict Mode keeps. */
const useSelectionDraft = apps => {
  const savedToken = useSelector(selectSelectionToken);
  const isStrictModeActive = useSelector(selectIsStrictModeActive);
  const savedSelection = useMemo(
    () => includeCategoryMembers(parseSelectionToken(savedToken), apps),
    [savedToken, apps],
  );
  const lockedSelection = isStrictModeActive ? savedSelection : EMPTY_SELECTION;
  const [selection, setSelection] = useState(savedSelection);
  const token = createSelectionToken(selection);

  const onToggleApp = useCallback(
    app => setSelection(current => toggleApp(current, app)),
    [],
  );
  const onToggleGroup = useCallback(
    group =>
      setSelection(current =>
        mergeSelections(toggleGroup(current, group), lockedSelection),
      ),
    [lockedSelection],
  );

  return {
    selection,
    lockedSelection,
    token,
    hasChanges: token !== createSelectionToken(savedSelection),
    onToggleApp,
    onToggleGroup,
  };
};

export default useSelectionDraft;
