import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import LinkRow from './LinkRow';

const {privacy} = strings.settings;

const PrivacySection = () => {
  const {legalUrls} = useServices();

  return (
    <ListSection title={privacy.title}>
      <ListRow
        accessible
        icon="cellphone-lock"
        title={privacy.noteTitle}
        subtitle={privacy.note}
      />
      <LinkRow
        icon="eye-off-outline"
        title={strings.common.privacy}
        url={legalUrls.privacy}
      />
      <LinkRow
        icon="file-document-outline"
        title={strings.common.terms}
        url={legalUrls.terms}
      />
    </ListSection>
  );
};

export default PrivacySection;
