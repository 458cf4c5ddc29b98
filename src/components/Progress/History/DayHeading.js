import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {TextBodyStrong, TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectToday} from 'store/clock/clockSelectors';
import useStyles from './styles';

const DayHeading = ({day, pageCount}) => {
  const styles = useStyles();
  const today = useSelector(selectToday);

  return (
    <View accessible role="heading" style={styles.heading}>
      <TextBodyStrong style={styles.headingTitle}>
        {strings.progress.formatDay(day, today)}
      </TextBodyStrong>
      {pageCount ? (
        <TextCaption>{strings.common.formatPages(pageCount)}</TextCaption>
      ) : null}
    </View>
  );
};

export default DayHeading;
