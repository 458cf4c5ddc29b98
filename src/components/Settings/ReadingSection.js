import {useState} from 'react';
import {useSelector} from 'react-redux';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import Sheet from 'common/Sheet/Sheet';
import strings from 'localization/strings';
import {selectDailyGoalPages} from 'store/settings/settingsSelectors';
import DailyGoalForm from './DailyGoalForm';

const {reading} = strings.settings;

const ReadingSection = () => {
  const dailyGoalPages = useSelector(selectDailyGoalPages);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <ListSection title={reading.title}>
        <ListRow
          icon="flag-checkered"
          tone="warning"
          title={reading.dailyGoal}
          value={strings.common.formatPages(dailyGoalPages)}
          onPress={() => setIsEditing(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isEditing}
        title={reading.dailyGoal}
        onClose={closeSheet}>
        <DailyGoalForm initialPageCount={dailyGoalPages} onSaved={closeSheet} />
      </Sheet>
    </>
  );
};

export default ReadingSection;
