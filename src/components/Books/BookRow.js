import {Pressable, useWindowDimensions, View} from 'react-native';
import BookCover from 'common/BookCover/BookCover';
import Card from 'common/Card/Card';
import IconButton from 'common/IconButton/IconButton';
import Pill from 'common/Pill/Pill';
import {TextBodyStrong, TextCaption, TextLabel} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

// Larger text needs the cover's width.
const MAX_FONT_SCALE_WITH_COVER = 1.5;

const text = strings.books;

const STATUS_PILLS = {
  current: {tone: 'accent', icon: 'bookmark', label: text.current},
  locked: {tone: 'neutral', icon: 'lock', label: text.locked},
};

/** `status` is 'current', 'available' or 'locked'. */
const BookRow = ({book, status, onChoose, onEdit}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const pillProps = STATUS_PILLS[status];

  return (
    <Card
      hasPadding={false}
      style={[styles.card, status === 'current' && styles.currentCard]}>
      <Pressable
        role="radio"
        aria-checked={status === 'current'}
        onPress={() => onChoose(book)}
        style={({pressed}) => [styles.book, pressed && styles.pressed]}>
        {fontScale <= MAX_FONT_SCALE_WITH_COVER ? (
          <BookCover
            title={book.title}
            coverUrl={book.coverUrl}
            width={52}
            style={status === 'locked' && styles.lockedCover}
          />
        ) : null}
        <View style={styles.details}>
          {pillProps ? <Pill {...pillProps} style={styles.status} /> : null}
          <TextBodyStrong numberOfLines={3}>{book.title}</TextBodyStrong>
          {book.author ? (
            <TextCaption numberOfLines={2}>{book.author}</TextCaption>
          ) : null}
          <TextLabel color={book.pageCount > 0 ? 'positive' : 'textMuted'}>
            {text.formatPagesLogged(book.pageCount)}
          </TextLabel>
        </View>
      </Pressable>
      <IconButton
        icon="pencil-outline"
        variant="plain"
        aria-label={text.formatEditLabel(book.title)}
        onPress={() => onEdit(book)}
        style={styles.editButton}
      />
    </Card>
  );
};

export default BookRow;
