import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextBody} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

/** Draws a paragraph as bars, with one word in question. */
const RecallHint = () => {
  const styles = useStyles();

  return (
    <>
      <View aria-hidden style={styles.paragraph}>
        <View style={styles.bar} />
        <View style={styles.barRow}>
          <View style={[styles.bar, styles.leadingBar]} />
          <View style={[styles.blank, styles.recallBlank]}>
            <Icon name="help" size={16} color="accentText" />
          </View>
          <View style={[styles.bar, styles.trailingBar]} />
        </View>
        <View style={[styles.bar, styles.lastBar]} />
      </View>
      <TextBody>{strings.question.recallHint}</TextBody>
    </>
  );
};

export default RecallHint;
