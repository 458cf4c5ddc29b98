import ListRow from 'common/ListRow/ListRow';
import ToggleIndicator from './ToggleIndicator';

/**
 * A row that is one switch. Unlike the native Switch, it moves only when
 * `value` changes, so `onValueChange` can confirm or refuse the change first.
 */
const ToggleRow = ({value, onValueChange, disabled = false, ...props}) => (
  <ListRow
    {...props}
    role="switch"
    aria-checked={value}
    disabled={disabled}
    onPress={() => onValueChange(!value)}
    right={<ToggleIndicator isOn={value} disabled={disabled} />}
  />
);

export default ToggleRow;
