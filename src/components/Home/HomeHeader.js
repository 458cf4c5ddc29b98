import {useNavigation} from '@react-navigation/native';
import Header from 'common/Header/Header';
import IconButton from 'common/IconButton/IconButton';
import {TextTitle} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTE_BOOKS, ROUTE_PROGRESS, ROUTE_SETTINGS} from 'navigation/routes';
import useStyles from './styles';

const DESTINATIONS = [
  {route: ROUTE_BOOKS, icon: 'bookshelf', label: strings.home.books},
  {
    route: ROUTE_PROGRESS,
    icon: 'chart-box-outline',
    label: strings.home.progress,
  },
  {route: ROUTE_SETTINGS, icon: 'cog-outline', label: strings.home.settings},
];

const HomeHeader = () => {
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Header
      right={DESTINATIONS.map(({route, icon, label}) => (
        <IconButton
          key={route}
          icon={icon}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
        />
      ))}>
      <TextTitle role="heading" style={styles.wordmark}>
        {strings.common.appName}
      </TextTitle>
    </Header>
  );
};

export default HomeHeader;
