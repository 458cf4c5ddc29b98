import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme/metrics';
import createHistoryRows from './createHistoryRows';
import DayHeading from './DayHeading';
import DeleteScanSheet from './DeleteScanSheet';
import HistoryFooter from './HistoryFooter';
import ScanRow from './ScanRow';
import useStyles from './styles';
import useHistory from './useHistory';

/** The page history, scrolling together with `header`. */
const HistoryList = ({header}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const history = useHistory();
  const [scanToDelete, setScanToDelete] = useState(null);
  const isComplete = history.status === 'complete';
  const rows = useMemo(
    () => createHistoryRows(history.scans, isComplete),
    [history.scans, isComplete],
  );

  const renderRow = ({item: row}) =>
    row.type === 'heading' ? (
      <DayHeading day={row.day} pageCount={row.pageCount} />
    ) : (
      <ScanRow
        scan={row.scan}
        isConfirming={row.scan.id === scanToDelete?.id}
        onRequestDeletion={setScanToDelete}
      />
    );

  return (
    <>
      <FlashList
        testID="history"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={history.loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={<HistoryFooter history={history} />}
        ListFooterComponentStyle={[
          styles.footer,
          {paddingBottom: insets.bottom + spacing.lg},
        ]}
      />
      {scanToDelete ? (
        <DeleteScanSheet
          scan={scanToDelete}
          onDeleted={history.removeScan}
          onClose={() => setScanToDelete(null)}
        />
      ) : null}
    </>
  );
};

export default HistoryList;
