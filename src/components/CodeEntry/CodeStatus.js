import {ActivityIndicator, View} from 'react-native';
import FieldError from 'common/FieldError/FieldError';
import {TextCaption} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const CodeStatus = ({isVerifying, error}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  useAnnouncement(isVerifying ? strings.auth.checkingCode : null);

  if (error) {
    return <FieldError message={getErrorMessage(error)} style={styles.error} />;
  }
  return (
    <View style={styles.status}>
      {isVerifying ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : null}
      <TextCaption align="center" style={styles.statusText}>
        {isVerifying ? strings.auth.checkingCode : strings.auth.codeHint}
      </TextCaption>
    </View>
  );
};

export default CodeStatus;
