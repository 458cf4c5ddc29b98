import {View} from 'react-native';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/strings';
import useStyles from './styles';

const {books, strictMode, charts} = strings.paywall.benefits;
const BENEFITS = [
  {...books, icon: 'bookshelf', tone: 'accent'},
  {...strictMode, icon: 'shield-lock', tone: 'positive'},
  {...charts, icon: 'chart-box', tone: 'warning'},
];

const BenefitList = () => {
  const styles = useStyles();

  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({title, description, icon, tone}) => (
        <ListRow
          key={title}
          accessible
          icon={icon}
          tone={tone}
          title={title}
          subtitle={description}
          style={styles.benefit}
        />
      ))}
    </View>
  );
};

export default BenefitList;
