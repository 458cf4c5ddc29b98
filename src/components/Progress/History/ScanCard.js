import {useWindowDimensions} from 'react-native';
import BookCover from 'common/BookCover/BookCover';
import Card from 'common/Card/Card';
import ListRow from 'common/ListRow/ListRow';
import {TextBodyStrong} from 'common/Text/Text';
import strings from 'localization/strings';
import roundToMinutes from '../roundToMinutes';
import useStyles from './styles';

// Below this window width, in font-scaled points, the text needs the cover's space.
const MIN_WIDTH_WITH_COVER = 240;

const text = strings.progress.history;

/** Other props go to ListRow. */
const ScanCard = ({scan, ...props}) => {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const time = strings.time.formatTime(scan.scannedAt);
  const minutes = roundToMinutes(scan.earnedSeconds);

  return (
    <Card hasPadding={false} style={styles.row}>
      <ListRow
        accessible
        aria-label={text.formatRowLabel(scan.bookTitle, time, minutes)}
        left={
          width / fontScale >= MIN_WIDTH_WITH_COVER ? (
            <BookCover
              title={scan.bookTitle}
              coverUrl={scan.coverUrl}
              width={36}
            />
          ) : null
        }
        title={scan.bookTitle}
        subtitle={time}
        numberOfLines={2}
        right={
          <TextBodyStrong color="positive" maxFontSizeMultiplier={1.5}>
            {text.formatCredit(minutes)}
          </TextBodyStrong>
        }
        {...props}
      />
    </Card>
  );
};

export default ScanCard;
