import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Fox from 'common/Fox/Fox';
import Pill from 'common/Pill/Pill';
import {TextBody, TextTitle} from 'common/Text/Text';
import useIsShortWindow from 'hooks/useIsShortWindow';
import strings from 'localization/strings';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import {selectStrictRemainingSeconds} from 'store/strictMode/strictModeSelectors';
import useStyles from './styles';

const TimeLeftCard = () => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const stage = useSelector(selectCompanionStage);
  const remainingSeconds = useSelector(selectStrictRemainingSeconds);

  return (
    <View accessible role="timer" style={styles.timeLeftCard}>
      <View style={styles.timeLeftText}>
        {isShortWindow ? null : (
          <Pill
            icon="shield-lock"
            tone="heroPositive"
            label={strings.strictMode.active}
            style={styles.status}
          />
        )}
        <TextBody color="onHeroMuted">{strings.strictMode.timeLeft}</TextBody>
        <TextTitle color="onHero">
          {strings.time.formatTimeLeft(remainingSeconds)}
        </TextTitle>
      </View>
      {isShortWindow ? null : (
        <View style={styles.foxBackground}>
          <Fox stage={stage} size={112} style={styles.fox} />
        </View>
      )}
    </View>
  );
};

export default TimeLeftCard;
