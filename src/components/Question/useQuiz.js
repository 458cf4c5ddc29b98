import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import showToast from 'common/Toast/showToast';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {ROUTE_HOME} from 'navigation/routes';
import {answerQuestion} from 'store/scan/scanThunks';

/** How long the chosen answer shows as correct or incorrect. */
export const FEEDBACK_DURATION_MS = 900;

/**
 * Runs the attempts of one scan. `answer` is set while its feedback shows.
 * `finalOutcome` becomes 'failed' or 'alreadyAnswered'; a credit returns to Home.
 */
const useQuiz = firstQuestion => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const [question, setQuestion] = useState(firstQuestion);
  const [answer, setAnswer] = useState(null);
  const [finalOutcome, setFinalOutcome] = useState(null);

  const [submitAnswer] = useAsyncAction(async chosenIndex => {
    const {outcome, earnedSeconds, nextQuestion} = await dispatch(
      answerQuestion(question, chosenIndex),
    );
    if (outcome === 'alreadyAnswered') {
      setFinalOutcome(outcome);
      return;
    }
    const isCorrect = outcome === 'credited';
    setAnswer({chosenIndex, isCorrect, nextQuestion});
    if (isCorrect) {
      haptics.playSuccess();
      showToast({
        type: 'success',
        message: strings.question.formatReward(earnedSeconds),
      });
    } else {
      haptics.playError();
      AccessibilityInfo.announceForAccessibility(strings.question.incorrect);
    }
  });

  useEffect(() => {
    if (!answer) {
      return undefined;
    }
    const endFeedback = () => {
      if (answer.isCorrect) {
        navigation.popTo(ROUTE_HOME);
      } else if (answer.nextQuestion) {
        setQuestion(answer.nextQuestion);
        setAnswer(null);
      } else {
        setFinalOutcome('failed');
      }
    };
    const timeoutId = setTimeout(endFeedback, FEEDBACK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [answer, navigation]);

  return {question, answer, finalOutcome, submitAnswer};
};

export default useQuiz;
