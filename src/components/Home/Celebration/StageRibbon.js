import {useSelector} from 'react-redux';
import strings from 'localization/strings';
import {
  selectCompanionName,
  selectCompanionStage,
} from 'store/companion/companionSelectors';
import Ribbon from './Ribbon';

const StageRibbon = () => {
  const name = useSelector(selectCompanionName);
  const stage = useSelector(selectCompanionStage);
  const message = strings.home.formatStageReached(name, stage);

  return <Ribbon icon="creation" tone="gold" message={message} />;
};

export default StageRibbon;
