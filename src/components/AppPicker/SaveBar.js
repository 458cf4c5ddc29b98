import {View} from 'react-native';
import Button from 'common/Button/Button';
import {TextBodyStrong} from 'common/Text/Text';
import {countSelectedApps} from 'domain/androidSelection';
import strings from 'localization/strings';
import useStyles from './styles';

const SaveBar = ({apps, selection, isSaving, onSave}) => {
  const styles = useStyles();
  const selectedCount = countSelectedApps(selection, apps);
  const isEmpty = selectedCount === 0 && selection.categories.length === 0;

  return (
    <View style={styles.saveBar}>
      <TextBodyStrong
        aria-live="polite"
        color={isEmpty ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={1.5}
        style={styles.selectedCount}>
        {isEmpty
          ? strings.blockedSet.selectionRequired
          : strings.blockedSet.formatSelectedCount(selectedCount)}
      </TextBodyStrong>
      <Button
        label={strings.common.save}
        disabled={isEmpty}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
};

export default SaveBar;
