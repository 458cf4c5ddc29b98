import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useState} from 'react';
import useAppSubscriptions from 'hooks/useAppSubscriptions';
import useNavigationTheme from 'theme/useNavigationTheme';
import StackNavigator from './StackNavigator';
import useScanLink from './useScanLink';

const RootNavigation = () => {
  const navigation = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useAppSubscriptions();
  useScanLink(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={() => setIsReady(true)}>
      <StackNavigator />
    </NavigationContainer>
  );
};

export default RootNavigation;
