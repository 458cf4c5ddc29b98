import {useState} from 'react';
import {useSelector} from 'react-redux';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import {STRICT_DAY_COUNTS} from 'domain/strictMode';
import strings from 'localization/strings';
import {selectIsStrictModeActive} from 'store/strictMode/strictModeSelectors';
import ActiveContent from './ActiveContent';
import LockInFooter from './LockInFooter';
import SetupContent from './SetupContent';

const StrictMode = ({navigation}) => {
  const isActive = useSelector(selectIsStrictModeActive);
  const [dayCount, setDayCount] = useState(STRICT_DAY_COUNTS[0]);
  const Content = isActive ? ActiveContent : SetupContent;

  return (
    <Screen
      header={
        <Header title={strings.strictMode.title} onBack={navigation.goBack} />
      }
      footer={<LockInFooter dayCount={dayCount} />}>
      <Content dayCount={dayCount} onDayCountChange={setDayCount} />
    </Screen>
  );
};

export default StrictMode;
