import {View} from 'react-native';
import AnimatedHead from 'common/Fox/AnimatedHead';
import AnimatedTails from 'common/Fox/AnimatedTails';
import Drawing from 'common/Fox/Drawing';
import Body from 'common/Fox/parts/Body';
import BookStack from 'common/Fox/parts/BookStack';
import CurledBody from 'common/Fox/parts/CurledBody';
import CurledTail from 'common/Fox/parts/CurledTail';
import OpenBook from 'common/Fox/parts/OpenBook';
import Scarf from 'common/Fox/parts/Scarf';
import {STAGES} from 'common/Fox/stages';
import useStyles from './styles';

/** The fox at `stage`, with no running animation. */
const StillFox = ({stage}) => {
  const styles = useStyles();
  const appearance = STAGES[stage];
  const {body, books, isLying, hasScarf, hasOpenBook} = appearance;
  const motion = {eyeShape: isLying ? 'closed' : 'open'};

  return (
    <View aria-hidden style={styles.fox}>
      {books ? (
        <Drawing>
          <BookStack books={books} />
        </Drawing>
      ) : null}
      {isLying ? null : (
        <AnimatedTails appearance={appearance} motion={motion} />
      )}
      <Drawing placement={body}>
        {isLying ? <CurledBody /> : <Body />}
        {hasScarf ? <Scarf /> : null}
      </Drawing>
      <AnimatedHead appearance={appearance} motion={motion} />
      <Drawing placement={body}>
        {isLying ? <CurledTail /> : null}
        {hasOpenBook ? <OpenBook /> : null}
      </Drawing>
    </View>
  );
};

export default StillFox;
