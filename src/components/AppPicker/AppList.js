import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import Fox from 'common/Fox/Fox';
import StateMessage from 'common/StateMessage/StateMessage';
import {TextCaption} from 'common/Text/Text';
import {
  countSelectedApps,
  isAppSelected,
  isGroupSelected,
} from 'domain/androidSelection';
import strings from 'localization/strings';
import AppRow from './AppRow';
import GroupRow from './GroupRow';
import StrictModeNotice from './StrictModeNotice';
import useStyles from './styles';

const text = strings.blockedSet;

const getRowKey = row => row.key;
const getRowType = row => row.type;

/** `draft` is the result of useSelectionDraft. */
const AppList = ({rows, draft, hasApps}) => {
  const {selection, lockedSelection, onToggleApp, onToggleGroup} = draft;
  const styles = useStyles();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [rows]);

  const renderGroup = group => (
    <GroupRow
      group={group}
      selectedCount={countSelectedApps(selection, group.apps)}
      isSelected={isGroupSelected(selection, group)}
      includesLaterInstalls={selection.categories.includes(group.category)}
      isLocked={isGroupSelected(lockedSelection, group)}
      onToggle={onToggleGroup}
    />
  );

  const renderApp = app => (
    <AppRow
      app={app}
      isSelected={isAppSelected(selection, app)}
      isLocked={isAppSelected(lockedSelection, app)}
      onToggle={onToggleApp}
    />
  );

  // Consecutive cells draw one card per group.
  const renderRow = ({item: row, index}) => {
    const isFirstInCard = index === 0 || row.type === 'group';
    const isLastInCard = rows[index + 1]?.type !== 'app';
    return (
      <View
        style={[
          styles.cell,
          isFirstInCard && styles.firstCell,
          isLastInCard && styles.lastCell,
        ]}>
        {row.type === 'group' ? renderGroup(row.group) : renderApp(row.app)}
      </View>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={StrictModeNotice}
      ListEmptyComponent={
        <StateMessage
          illustration={
            <View style={styles.emptyIllustration}>
              <Fox stage={4} size={112} />
            </View>
          }
          title={hasApps ? text.noResultsTitle : text.noAppsTitle}
          message={hasApps ? text.protectedApps : text.noAppsMessage}
        />
      }
      ListFooterComponent={
        rows.length > 0 ? (
          <TextCaption align="center" style={styles.footnote}>
            {text.protectedApps}
          </TextCaption>
        ) : null
      }
    />
  );
};

export default AppList;
