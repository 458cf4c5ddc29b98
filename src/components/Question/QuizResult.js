import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import Fox from 'common/Fox/Fox';
import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import StateMessage from 'common/StateMessage/StateMessage';
import strings from 'localization/strings';
import {ROUTE_SCAN} from 'navigation/routes';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import useStyles from './styles';

const QuizResult = ({outcome}) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const stage = useSelector(selectCompanionStage);
  const {title, message} = strings.question.results[outcome];

  const footer =
    outcome === 'failed' ? (
      <Button
        icon="line-scan"
        label={strings.question.rescan}
        onPress={() => navigation.replace(ROUTE_SCAN)}
      />
    ) : (
      <Button label={strings.common.done} onPress={() => navigation.goBack()} />
    );

  return (
    <Screen header={<Header onClose={navigation.goBack} />} footer={footer}>
      <StateMessage
        illustration={
          <View style={styles.resultHalo}>
            <Fox stage={stage} size={168} />
          </View>
        }
        title={title}
        message={message}
      />
    </Screen>
  );
};

export default QuizResult;
