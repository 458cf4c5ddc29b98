import {useSelector} from 'react-redux';
import strings from 'localization/strings';
import {ROUTE_OVERRIDE} from 'navigation/routes';
import {selectIsTimeVerified} from 'store/clock/clockSelectors';
import {selectRemainingOverrideCount} from 'store/override/overrideSelectors';
import FooterLink from './FooterLink';

const OverrideLink = () => {
  const remainingCount = useSelector(selectRemainingOverrideCount);
  const isTimeVerified = useSelector(selectIsTimeVerified);

  return (
    <FooterLink
      route={ROUTE_OVERRIDE}
      icon="lifebuoy"
      label={strings.home.formatOverrideLink(remainingCount)}
      needsTimeConfirmation={remainingCount === 0 && !isTimeVerified}
    />
  );
};

export default OverrideLink;
