import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import App from '../../src/app';
import useStoreState from './useStoreState';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const COMPACT_INSETS = {top: 20, bottom: 0, left: 0, right: 0};

const PhoneScreen = ({phone}) => {
  const {width, height} = useWindowDimensions();
  const {launchCount} = useStoreState(phone.apps);
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : COMPACT_INSETS;

  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={insets}>
        <App key={launchCount} services={phone.services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

export default PhoneScreen;
