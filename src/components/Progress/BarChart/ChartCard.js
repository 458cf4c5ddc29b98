import {View} from 'react-native';
import Card from 'common/Card/Card';
import {TextCaption, TextHeading} from 'common/Text/Text';
import BarChart from './BarChart';
import LegendMarker from './LegendMarker';
import useStyles from './styles';

/** Each of `legend` is `{label, color, isDashed}`. Other props go to BarChart. */
const ChartCard = ({title, legend, ...props}) => {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <TextHeading role="heading">{title}</TextHeading>
        <View accessible style={styles.legend}>
          {legend.map(({label, color, isDashed}) => (
            <View key={label} style={styles.legendItem}>
              <LegendMarker color={color} isDashed={isDashed} />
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
