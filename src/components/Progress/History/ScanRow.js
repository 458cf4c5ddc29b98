import {memo, useEffect, useRef} from 'react';
import {View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from 'common/Icon/Icon';
import {TextLabel} from 'common/Text/Text';
import strings from 'localization/strings';
import ScanCard from './ScanCard';
import useStyles from './styles';

const text = strings.progress.history;

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: text.deletePage}];
// Wider than any screen, so a swipe to the right stays the system's back gesture.
const UNREACHABLE_DRAG_OFFSET = 10000;

const ScanRow = ({scan, isConfirming, onRequestDeletion}) => {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const requestDeletion = () => onRequestDeletion(scan);

  // A swiped row stays open until its confirmation closes.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isConfirming ? () => swipeable.close() : undefined;
  }, [isConfirming]);

  const renderDeleteAction = () => (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash-can-outline" size={22} color="onDanger" />
      <TextLabel color="onDanger">{strings.common.delete}</TextLabel>
    </View>
  );

  // The key stops FlashList from reusing an open row for another scan.
  return (
    <ReanimatedSwipeable
      key={scan.id}
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeft={UNREACHABLE_DRAG_OFFSET}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={requestDeletion}
      containerStyle={styles.swipeable}>
      <ScanCard
        scan={scan}
        accessibilityHint={text.rowHint}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
        onPress={requestDeletion}
      />
    </ReanimatedSwipeable>
  );
};

export default memo(ScanRow);
