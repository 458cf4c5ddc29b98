import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import Entrance from 'common/Entrance/Entrance';
import Fox from 'common/Fox/Fox';
import {TextCaption, TextSubheading} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import strings from 'localization/strings';
import {selectCurrentBook} from 'store/books/booksSelectors';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import ClozeSentence from './ClozeSentence';
import RecallHint from './RecallHint';
import useStyles from './styles';

/** `solution` is the chosen word once it has proved correct, or null. */
const QuestionCard = ({question, solution, isCompact}) => {
  const styles = useStyles();
  const book = useSelector(selectCurrentBook);
  const stage = useSelector(selectCompanionStage);
  const isSecondAttempt = question.attemptNumber === 2;
  useAnnouncement(isSecondAttempt ? strings.question.secondAttempt : null);

  return (
    <View style={styles.grow}>
      <View style={styles.promptRow}>
        <View accessible style={styles.prompt}>
          <TextSubheading>
            {strings.question.prompts[question.kind]}
          </TextSubheading>
          {isSecondAttempt ? (
            <TextCaption color="accentText">
              {strings.question.secondAttempt}
            </TextCaption>
          ) : (
            <TextCaption>{strings.question.firstAttempt}</TextCaption>
          )}
        </View>
        <Fox
          stage={stage}
          size={isCompact ? 72 : 116}
          mood={solution ? 'happy' : 'idle'}
          style={styles.fox}
        />
      </View>
      <Entrance
        animation="slide"
        isEnabled={isSecondAttempt}
        style={styles.grow}>
        <Card style={[styles.card, !isCompact && styles.regularCard]}>
          {question.kind === 'cloze' ? (
            <ClozeSentence
              sentence={question.sentence}
              solution={solution}
              isCompact={isCompact}
            />
          ) : (
            <RecallHint />
          )}
          <TextCaption numberOfLines={1}>{book?.title}</TextCaption>
        </Card>
      </Entrance>
    </View>
  );
};

export default QuestionCard;
