import Header from 'common/Header/Header';
import Screen from 'common/Screen/Screen';
import strings from 'localization/strings';
import AccountSection from './AccountSection';
import BlockingSection from './BlockingSection';
import CompanionCard from './CompanionCard';
import NotificationsNotice from './NotificationsNotice';
import PrivacySection from './PrivacySection';
import ReadingSection from './ReadingSection';
import SubscriptionSection from './SubscriptionSection';

const Settings = ({navigation}) => (
  <Screen
    header={
      <Header title={strings.settings.title} onBack={navigation.goBack} />
    }>
    <CompanionCard />
    <BlockingSection />
    <NotificationsNotice />
    <ReadingSection />
    <SubscriptionSection />
    <PrivacySection />
    <AccountSection />
  </Screen>
);

export default Settings;
