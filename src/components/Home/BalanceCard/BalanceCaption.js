import {useSelector} from 'react-redux';
import {TextBody} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {
  selectSecondsPerPage,
  selectSelectionSummary,
} from 'store/settings/settingsSelectors';
import useStyles from './styles';

const selectCaption = (state, lockState) => {
  if (selectBalanceSeconds(state) === 0) {
    return strings.home.formatEarningRate(selectSecondsPerPage(state));
  }
  return lockState === 'unlocked'
    ? strings.home.formatSpendingScope(selectSelectionSummary(state))
    : strings.home.balanceSaved;
};

const BalanceCaption = ({lockState}) => {
  const styles = useStyles();
  const caption = useSelector(state => selectCaption(state, lockState));

  return (
    <TextBody color="onHeroMuted" style={styles.caption}>
      {caption}
    </TextBody>
  );
};

export default BalanceCaption;
