import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Rect} from 'react-native-svg';
import Button from 'common/Button/Button';
import SceneCard from 'common/FoxScene/SceneCard';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import StateMessage from 'common/StateMessage/StateMessage';
import strings from 'localization/strings';
import {ROUTE_SCAN} from 'navigation/routes';
import {foxColors} from 'theme/palette';
import styles from './styles';

const FOX = {stage: 0, mood: 'sleeping', x: -6, y: 12, size: 228};
const GROUND_Y = 224;
const BARS = [
  {x: 206, height: 54, fill: foxColors.leaf},
  {x: 246, height: 96, fill: foxColors.gold},
  {x: 286, height: 144, fill: foxColors.fur},
];

const text = strings.progress;

const EmptyProgress = () => {
  const navigation = useNavigation();

  const illustration = (
    <View style={styles.emptyScene}>
      <SceneCard fox={FOX}>
        {BARS.map(bar => (
          <Rect
            key={bar.x}
            {...bar}
            y={GROUND_Y - bar.height}
            width={30}
            rx={10}
          />
        ))}
      </SceneCard>
    </View>
  );

  return (
    <Screen
      testID="Progress"
      header={<Header title={text.title} onBack={navigation.goBack} />}
      footer={
        <Button
          icon="line-scan"
          label={strings.home.scanPage}
          onPress={() => navigation.navigate(ROUTE_SCAN)}
        />
      }>
      <StateMessage
        illustration={illustration}
        title={text.emptyTitle}
        message={text.emptyMessage}
      />
    </Screen>
  );
};

export default EmptyProgress;
