import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import {TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTE_SCAN} from 'navigation/routes';
import {selectIsSignedIn} from 'store/auth/authSelectors';
import {selectSecondsPerPage} from 'store/settings/settingsSelectors';

/** Offers reading when no override is available. Scanning needs a session. */
const ReadingAction = () => {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const secondsPerPage = useSelector(selectSecondsPerPage);

  return (
    <>
      {isSignedIn ? (
        <Button
          icon="line-scan"
          label={strings.override.scan}
          onPress={() => navigation.replace(ROUTE_SCAN)}
        />
      ) : (
        <Button
          label={strings.override.signIn}
          onPress={() => navigation.goBack()}
        />
      )}
      <TextCaption align="center">
        {strings.home.formatEarningRate(secondsPerPage)}
      </TextCaption>
    </>
  );
};

export default ReadingAction;
