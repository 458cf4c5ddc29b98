import {View} from 'react-native';
import ListSection from 'common/ListSection/ListSection';
import Skeleton from 'common/Skeleton/Skeleton';
import strings from 'localization/strings';
import styles from './styles';

const TITLE_WIDTHS = ['70%', '85%', '55%'];

/** The loading state of a headed list whose rows start with a book cover. */
const BookRowsSkeleton = () => (
  <View accessible role="progressbar" aria-label={strings.common.loading}>
    <Skeleton width={112} style={styles.heading} />
    <ListSection>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={42} height={58} />
          <View style={styles.text}>
            <Skeleton width={width} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </ListSection>
  </View>
);

export default BookRowsSkeleton;
