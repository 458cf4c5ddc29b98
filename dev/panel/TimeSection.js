import {secondsInDay, secondsInHour} from 'date-fns/constants';
import strings from 'localization/strings';
import useStoreState from '../preview/useStoreState';
import {ButtonRow, Section} from './controls';

const TimeSection = ({phone: {clock, advanceTime, shiftWallClock}}) => {
  const {wallOffsetMs} = useStoreState(clock);

  return (
    <Section title="Time">
      <p className="hint">
        True time: {strings.time.formatDateTime(clock.getTrueTime())}
      </p>
      <ButtonRow
        actions={{
          '+20 s': () => advanceTime(20),
          '+5 min': () => advanceTime(300),
          '+1 hour': () => advanceTime(secondsInHour),
          '+1 day': () => advanceTime(secondsInDay),
        }}
      />
      <p className="hint">
        Phone's date:{' '}
        {strings.time.formatDateTime(clock.readClock().wallTimeMs)}
      </p>
      <ButtonRow
        actions={{
          '−30 days': () => shiftWallClock(-30 * secondsInDay),
          '+30 days': () => shiftWallClock(30 * secondsInDay),
          Automatic: () => shiftWallClock(-wallOffsetMs / 1000),
        }}
      />
    </Section>
  );
};

export default TimeSection;
