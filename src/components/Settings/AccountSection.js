import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import strings from 'localization/strings';
import {ROUTE_DELETE_ACCOUNT} from 'navigation/routes';
import {selectUser} from 'store/auth/authSelectors';
import SignOutRow from './SignOutRow';

const {account, deletion} = strings.settings;

const AccountSection = () => {
  const navigation = useNavigation();
  const user = useSelector(selectUser);

  return (
    <ListSection title={account.title}>
      <ListRow
        accessible
        icon="account"
        tone="info"
        title={account.providers[user.authProvider]}
        subtitle={user.displayName}
      />
      <SignOutRow />
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={deletion.title}
        onPress={() => navigation.navigate(ROUTE_DELETE_ACCOUNT)}
      />
    </ListSection>
  );
};

export default AccountSection;
