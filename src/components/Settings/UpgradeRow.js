import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import IconTile from 'common/IconTile/IconTile';
import {TextBodyStrong, TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTE_PAYWALL} from 'navigation/routes';
import useStyles from './styles';

const {subscription} = strings.settings;

const UpgradeRow = () => {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(ROUTE_PAYWALL)}
      style={({pressed}) => [styles.upgrade, pressed && styles.upgradePressed]}>
      <IconTile icon="crown" tone="gold" />
      <View style={styles.fill}>
        <TextBodyStrong color="onHero">{subscription.upgrade}</TextBodyStrong>
        <TextCaption color="onHeroMuted">
          {subscription.upgradeBenefits}
        </TextCaption>
      </View>
      <Icon name="chevron-right" size={22} color="onHero" />
    </Pressable>
  );
};

export default UpgradeRow;
