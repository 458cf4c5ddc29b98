import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import FieldError from 'common/FieldError/FieldError';
import Pill from 'common/Pill/Pill';
import {TextCaption} from 'common/Text/Text';
import useAsyncAction from 'hooks/useAsyncAction';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {selectSecondsPerPage} from 'store/settings/settingsSelectors';
import {saveDailyGoal} from 'store/settings/settingsThunks';
import {clampGoal, parseGoal} from './goalInput';
import GoalStepper from './GoalStepper';
import useStyles from './styles';

const {reading} = strings.settings;

const DailyGoalForm = ({initialPageCount, onSaved}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const secondsPerPage = useSelector(selectSecondsPerPage);
  const [text, setText] = useState(String(initialPageCount));
  const [error, setError] = useState(null);
  const pageCount = parseGoal(text);
  const isInRange = pageCount === clampGoal(pageCount);

  const [submitGoal, isPending] = useAsyncAction(async () => {
    await dispatch(saveDailyGoal(pageCount));
    onSaved();
  }, setError);

  const handleChangeText = newText => {
    setText(newText);
    setError(null);
  };

  return (
    <>
      <GoalStepper
        text={text}
        isInvalid={Boolean(error) && !isInRange}
        onChangeText={handleChangeText}
        onSubmit={submitGoal}
      />
      <View style={styles.goalFeedback}>
        {error ? (
          <FieldError
            message={getErrorMessage(error)}
            style={styles.goalError}
          />
        ) : (
          <Pill
            tone={isInRange ? 'positive' : 'neutral'}
            label={
              isInRange
                ? reading.formatEarnings(pageCount * secondsPerPage)
                : reading.goalRange
            }
          />
        )}
      </View>
      <Button
        label={strings.common.save}
        isLoading={isPending}
        onPress={submitGoal}
      />
      <TextCaption align="center">{reading.goalMessage}</TextCaption>
    </>
  );
};

export default DailyGoalForm;
