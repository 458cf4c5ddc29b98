import {TextCaption} from 'common/Text/Text';
import {countCharacters} from 'domain/text';
import strings from 'localization/strings';
import styles from './styles';

/** Counts the grapheme clusters of `text`, for the `right` prop of TextField. */
const CharacterCount = ({text, maxCount}) => {
  const count = countCharacters(text);

  return (
    <TextCaption
      color={count > maxCount ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={1.4}
      style={styles.count}>
      {strings.common.formatCharacterCount(count, maxCount)}
    </TextCaption>
  );
};

export default CharacterCount;
