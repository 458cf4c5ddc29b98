import {useWindowDimensions, View} from 'react-native';
import IconTile from 'common/IconTile/IconTile';
import {TextLabel} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

// The columns wrap before a label gets narrower than this.
const MIN_COLUMN_WIDTH = 84;

const {books, strictMode, charts} = strings.paywall.benefits;
const BENEFITS = [
  {label: books, icon: 'bookshelf', tone: 'accent'},
  {label: strictMode, icon: 'shield-lock', tone: 'positive'},
  {label: charts, icon: 'chart-box', tone: 'warning'},
];

const BenefitList = () => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();

  return (
    <View role="list" style={styles.benefits}>
      {BENEFITS.map(({label, icon, tone}) => (
        <View
          key={icon}
          role="listitem"
          style={[styles.benefit, {flexBasis: MIN_COLUMN_WIDTH * fontScale}]}>
          <IconTile icon={icon} tone={tone} size={44} />
          <TextLabel align="center">{label}</TextLabel>
        </View>
      ))}
    </View>
  );
};

export default BenefitList;
