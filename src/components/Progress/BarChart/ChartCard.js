import {View} from 'react-native';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {TextCaption, TextHeading} from 'common/Text/Text';
import BarChart from './BarChart';
import useStyles from './styles';

/** Each of `legend` is `{label, iconProps}`. Other props go to BarChart. */
const ChartCard = ({title, legend, ...props}) => {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <TextHeading role="heading">{title}</TextHeading>
        <View accessible style={styles.legend}>
          {legend.map(({label, iconProps}) => (
            <View key={label} style={styles.legendItem}>
              <Icon {...iconProps} />
              <TextCaption>{label}</TextCaption>
            </View>
          ))}
        </View>
      </View>
      <BarChart {...props} />
    </Card>
  );
};

export default ChartCard;
