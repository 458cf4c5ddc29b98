import {useNavigation} from '@react-navigation/native';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import strings from 'localization/strings';

const PickerScreen = props => {
  const navigation = useNavigation();

  return (
    <Screen
      {...props}
      header={
        <Header
          title={strings.blockedSet.pickerTitle}
          onBack={navigation.goBack}
        />
      }
    />
  );
};

export default PickerScreen;
