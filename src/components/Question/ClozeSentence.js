import {useWindowDimensions, View} from 'react-native';
import {TextBook} from 'common/Text/Text';
import {BLANK} from 'domain/page/constants';
import strings from 'localization/strings';
import useStyles from './styles';

const MAX_LARGE_SENTENCE_LENGTH = 115;
const WORD_GAP = 5;
const NO_BREAK_SPACE = '\u00A0';

/** The blank, joined to any punctuation that shares its `word`. */
const Blank = ({word, solution, textStyle}) => {
  const styles = useStyles();
  const [prefix, suffix] = word.split(BLANK);

  return (
    <View style={styles.words}>
      <TextBook style={textStyle}>{prefix}</TextBook>
      <View style={[styles.blank, solution && styles.solvedBlank]}>
        <TextBook color="positive" style={[textStyle, styles.blankText]}>
          {solution ?? NO_BREAK_SPACE}
        </TextBook>
      </View>
      <TextBook style={textStyle}>{suffix}</TextBook>
    </View>
  );
};

// The words are flex items, because iOS and Android align a View inside a Text
// differently, and neither rounds the corners of a nested Text.
const ClozeSentence = ({sentence, solution, isCompact}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const isSmall = isCompact || sentence.length > MAX_LARGE_SENTENCE_LENGTH;
  const textStyle = [styles.word, isSmall && styles.smallWord];
  const spokenWord = solution ?? strings.question.spokenBlank;

  return (
    <View
      accessible
      role="group"
      aria-label={sentence.replace(BLANK, spokenWord)}>
      <View
        aria-hidden
        style={[styles.words, {columnGap: WORD_GAP * fontScale}]}>
        {sentence.split(' ').map((word, index) =>
          word.includes(BLANK) ? (
            <Blank
              key={index}
              word={word}
              solution={solution}
              textStyle={textStyle}
            />
          ) : (
            <TextBook key={index} style={textStyle}>
              {word}
            </TextBook>
          ),
        )}
      </View>
    </View>
  );
};

export default ClozeSentence;
