import {AccessibilityInfo, TextInput, View} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import {TextLabel} from 'common/Text/Text';
import {MAX_DAILY_GOAL_PAGES, MIN_DAILY_GOAL_PAGES} from 'domain/streak';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';
import {clampGoal, parseGoal} from './goalInput';
import useStyles from './styles';

const {reading} = strings.settings;

const GoalStepper = ({text, isInvalid, onChangeText, onSubmit}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const pageCount = parseGoal(text);

  const addPages = difference => {
    const newPageCount = clampGoal(pageCount + difference);
    onChangeText(String(newPageCount));
    AccessibilityInfo.announceForAccessibility(
      strings.common.formatPages(newPageCount),
    );
  };

  return (
    <View style={styles.goalField}>
      <TextLabel aria-hidden align="center">
        {reading.goalLabel}
      </TextLabel>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          aria-label={reading.decrease}
          disabled={pageCount <= MIN_DAILY_GOAL_PAGES}
          onPress={() => addPages(-1)}
          style={styles.stepButton}
        />
        <TextInput
          selectTextOnFocus
          aria-label={reading.goalLabel}
          inputMode="numeric"
          enterKeyHint="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={1.3}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={[styles.goalInput, isInvalid && styles.invalidInput]}
        />
        <IconButton
          icon="plus"
          aria-label={reading.increase}
          disabled={pageCount >= MAX_DAILY_GOAL_PAGES}
          onPress={() => addPages(1)}
          style={styles.stepButton}
        />
      </View>
    </View>
  );
};

export default GoalStepper;
