import {memo} from 'react';
import {Image} from 'react-native';
import CheckboxRow from './CheckboxRow';
import useStyles from './styles';

const AppRow = ({app, isSelected, isLocked, onToggle}) => {
  const styles = useStyles();

  return (
    <CheckboxRow
      title={app.label}
      numberOfLines={2}
      left={
        <Image
          aria-hidden
          source={{uri: app.iconUri}}
          fadeDuration={0}
          style={styles.appIcon}
        />
      }
      checked={isSelected}
      isLocked={isLocked}
      onPress={() => onToggle(app)}
    />
  );
};

export default memo(AppRow);
