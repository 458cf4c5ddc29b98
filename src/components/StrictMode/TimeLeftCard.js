import {View} from 'react-native';
import {useSelector} from 'react-redux';
import IconHalo from 'common/IconHalo/IconHalo';
import useIsShortWindow from 'common/ShortWindow/useIsShortWindow';
import {TextBody, TextTitle} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectStrictRemainingSeconds} from 'store/strictMode/strictModeSelectors';
import useStyles from './styles';

const TimeLeftCard = () => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const remainingSeconds = useSelector(selectStrictRemainingSeconds);

  return (
    <View accessible style={styles.timeLeftCard}>
      <View style={styles.timeLeftText}>
        <TextBody color="onHeroMuted">{strings.strictMode.timeLeft}</TextBody>
        <TextTitle color="onHero">
          {strings.time.formatTimeLeft(remainingSeconds)}
        </TextTitle>
      </View>
      {isShortWindow ? null : (
        <IconHalo icon="shield-lock" tone="hero" size={96} />
      )}
    </View>
  );
};

export default TimeLeftCard;
