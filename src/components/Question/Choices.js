import {View} from 'react-native';
import Choice from './Choice';
import useStyles from './styles';

const LETTERS = ['A', 'B', 'C', 'D'];

const getChoiceStatus = (index, answer) => {
  if (answer?.chosenIndex !== index) {
    return 'neutral';
  }
  return answer.isCorrect ? 'correct' : 'incorrect';
};

const Choices = ({choices, answer, isCompact, onChoose}) => {
  const styles = useStyles();

  return (
    <View style={styles.choices}>
      {choices.map((word, index) => (
        <Choice
          key={word}
          letter={LETTERS[index]}
          word={word}
          isCompact={isCompact}
          status={getChoiceStatus(index, answer)}
          disabled={answer !== null}
          onPress={() => onChoose(index)}
        />
      ))}
    </View>
  );
};

export default Choices;
