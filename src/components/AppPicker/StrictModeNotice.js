import {useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import strings from 'localization/strings';
import {selectStrictEndTime} from 'store/strictMode/strictModeSelectors';
import useStyles from './styles';

const StrictModeNotice = () => {
  const styles = useStyles();
  const endTime = useSelector(selectStrictEndTime);

  return endTime ? (
    <Banner
      tone="positive"
      icon="shield-lock"
      title={strings.blockedSet.strictModeTitle}
      message={strings.blockedSet.formatStrictModeMessage(
        strings.time.formatDateTime(endTime),
      )}
      style={styles.notice}
    />
  ) : null;
};

export default StrictModeNotice;
