import {ActivityIndicator} from 'react-native';
import {TextBodyMedium} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import useTheme from 'theme/useTheme';

const BusyIndicator = ({message}) => {
  const {colors} = useTheme();
  useAnnouncement(message);

  return (
    <>
      <ActivityIndicator aria-hidden size="large" color={colors.gold} />
      <TextBodyMedium color="onCamera" align="center">
        {message}
      </TextBodyMedium>
    </>
  );
};

export default BusyIndicator;
