import {useState} from 'react';
import {useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import ListRow from 'common/ListRow/ListRow';
import useBlockedSetEditor from 'hooks/useBlockedSetEditor';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {selectSelectionSummary} from 'store/settings/settingsSelectors';
import useStyles from './styles';

/** Opens the Blocked Set editor, and explains a refused selection under the row. */
const BlockedSetRow = props => {
  const styles = useStyles();
  const summary = useSelector(selectSelectionSummary);
  const [error, setError] = useState(null);
  const [editBlockedSet] = useBlockedSetEditor(setError);

  const handlePress = () => {
    setError(null);
    editBlockedSet();
  };

  return (
    <>
      <ListRow
        {...props}
        value={strings.blockedSet.formatSummary(summary)}
        onPress={handlePress}
      />
      {error ? (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          style={styles.error}
        />
      ) : null}
    </>
  );
};

export default BlockedSetRow;
