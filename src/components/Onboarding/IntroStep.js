import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import ListRow from 'common/ListRow/ListRow';
import strings from 'localization/strings';
import {selectSecondsPerPage} from 'store/settings/settingsSelectors';
import IntroScene from './scenes/IntroScene';
import useStyles from './styles';

const IntroStep = ({header, onContinue}) => {
  const styles = useStyles();
  const secondsPerPage = useSelector(selectSecondsPerPage);
  const {title, read, earn, scroll} = strings.onboarding.intro;

  return (
    <IllustratedScreen
      header={header}
      scene={<IntroScene />}
      title={title}
      footer={<Button label={strings.common.continue} onPress={onContinue} />}>
      <View>
        <ListRow
          accessible
          icon="book-open-page-variant"
          tone="accent"
          title={read.title}
          subtitle={read.subtitle}
          style={styles.introRow}
        />
        <ListRow
          accessible
          icon="timer"
          tone="warning"
          title={earn.title}
          subtitle={earn.formatSubtitle(secondsPerPage / 60)}
          style={styles.introRow}
        />
        <ListRow
          accessible
          icon="lock-open-variant"
          title={scroll.title}
          subtitle={scroll.subtitle}
          style={styles.introRow}
        />
      </View>
    </IllustratedScreen>
  );
};

export default IntroStep;
