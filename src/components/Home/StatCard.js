import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions, View} from 'react-native';
import Card from 'common/Card/Card';
import Entrance from 'common/Entrance/Entrance';
import {TextCaption, TextTitle} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTE_PROGRESS} from 'navigation/routes';
import useStyles from './styles';

// The cards stack before one gets narrower than this.
const MIN_CARD_WIDTH = 120;

const StatCard = ({title, badge, value, unit, isHighlighted, children}) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();

  return (
    <Entrance
      animation="pop"
      isEnabled={isHighlighted}
      style={[styles.statCell, {flexBasis: MIN_CARD_WIDTH * fontScale}]}>
      <Card
        aria-label={strings.home.formatStatLabel(title, value, unit)}
        onPress={() => navigation.navigate(ROUTE_PROGRESS)}
        style={[styles.statCard, isHighlighted && styles.highlightedCard]}>
        <View style={styles.spreadRow}>
          <TextCaption>{title}</TextCaption>
          {badge}
        </View>
        <View style={styles.statValue}>
          <TextTitle>{value}</TextTitle>
          <TextCaption>{unit}</TextCaption>
        </View>
        <View style={styles.statGraphic}>{children}</View>
      </Card>
    </Entrance>
  );
};

export default StatCard;
