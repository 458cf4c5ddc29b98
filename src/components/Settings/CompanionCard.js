import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import Fox from 'common/Fox/Fox';
import Icon from 'common/Icon/Icon';
import {TextCaption, TextHeading} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTE_COMPANION} from 'navigation/routes';
import {
  selectCompanionName,
  selectCompanionStage,
  selectTotalPages,
} from 'store/companion/companionSelectors';
import useStyles from './styles';

const CompanionCard = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = useSelector(selectCompanionName);
  const stage = useSelector(selectCompanionStage);
  const totalPages = useSelector(selectTotalPages);

  return (
    <Card
      onPress={() => navigation.navigate(ROUTE_COMPANION)}
      style={styles.companion}>
      <View style={styles.avatar}>
        <Fox stage={stage} size={68} />
      </View>
      <View style={styles.fill}>
        <TextHeading maxFontSizeMultiplier={1.5}>{name}</TextHeading>
        <TextCaption>
          {strings.settings.formatCompanionSummary(totalPages)}
        </TextCaption>
      </View>
      <Icon name="chevron-right" size={22} color="textMuted" />
    </Card>
  );
};

export default CompanionCard;
