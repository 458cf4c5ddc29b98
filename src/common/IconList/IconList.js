import {View} from 'react-native';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {TextBody} from 'common/Text/Text';
import useStyles from './styles';

/** A card of short statements. Each of `items` is `{icon, text}`, with a unique icon. */
const IconList = ({items, iconColor = 'positive'}) => {
  const styles = useStyles();

  return (
    <Card role="list" style={styles.list}>
      {items.map(({icon, text}) => (
        <View key={icon} role="listitem" style={styles.item}>
          <Icon name={icon} size={22} color={iconColor} />
          <TextBody style={styles.text}>{text}</TextBody>
        </View>
      ))}
    </Card>
  );
};

export default IconList;
