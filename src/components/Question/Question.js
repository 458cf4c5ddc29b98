import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Header from 'common/Header/Header';
import Pill from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import strings from 'localization/strings';
import {selectSecondsPerPage} from 'store/settings/settingsSelectors';
import Choices from './Choices';
import QuestionCard from './QuestionCard';
import QuizResult from './QuizResult';
import useIsCompact from './useIsCompact';
import useQuiz from './useQuiz';

// In a narrower window the reward would wrap the title.
const MIN_REWARD_WINDOW_WIDTH = 380;

const Question = ({navigation, route}) => {
  const {width, fontScale} = useWindowDimensions();
  const hasRewardPill = width / fontScale >= MIN_REWARD_WINDOW_WIDTH;
  const secondsPerPage = useSelector(selectSecondsPerPage);
  const {question, answer, finalOutcome, submitAnswer} = useQuiz(
    route.params.question,
  );
  const isCompact = useIsCompact(question);

  if (finalOutcome) {
    return <QuizResult outcome={finalOutcome} />;
  }
  return (
    <Screen
      // A new key scrolls the second question back to its start.
      key={question.attemptNumber}
      header={
        <Header
          title={strings.question.title}
          onClose={navigation.goBack}
          right={
            hasRewardPill ? (
              <Pill label={strings.question.formatReward(secondsPerPage)} />
            ) : null
          }
        />
      }>
      <QuestionCard
        question={question}
        isCompact={isCompact}
        solution={
          answer?.isCorrect ? question.choices[answer.chosenIndex] : null
        }
      />
      <Choices
        choices={question.choices}
        answer={answer}
        isCompact={isCompact}
        onChoose={submitAnswer}
      />
    </Screen>
  );
};

export default Question;
