import {useState} from 'react';
import {Pressable} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextBodyMedium} from 'common/Text/Text';
import strings from 'localization/strings';
import BookSheet from './BookSheet';
import useStyles from './styles';

const BookSelector = ({book}) => {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={strings.scan.formatBookSelector(book.title)}
        onPress={() => setIsSheetVisible(true)}
        style={({pressed}) => [styles.selector, pressed && styles.pressed]}>
        <Icon name="book-open-page-variant" size={18} color="onCamera" />
        <TextBodyMedium
          color="onCamera"
          numberOfLines={1}
          style={styles.selectorTitle}>
          {book.title}
        </TextBodyMedium>
        <Icon name="chevron-down" size={18} color="onCamera" />
      </Pressable>
      <BookSheet
        isVisible={isSheetVisible}
        currentBookId={book.id}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default BookSelector;
