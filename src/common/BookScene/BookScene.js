import {View} from 'react-native';
import {useSelector} from 'react-redux';
import BookCover from 'common/BookCover/BookCover';
import SceneCard from 'common/FoxScene/SceneCard';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import styles from './styles';

const FOX_PLACEMENT = {x: 160, y: 30, size: 208};

/** The user's fox beside a book's cover. An empty `title` draws a blank cover. */
const BookScene = ({title = '', coverUrl}) => {
  const stage = useSelector(selectCompanionStage);

  return (
    <View style={styles.scene}>
      <SceneCard fox={{...FOX_PLACEMENT, stage}} />
      <BookCover
        title={title}
        coverUrl={coverUrl}
        width={84}
        style={styles.cover}
      />
    </View>
  );
};

export default BookScene;
