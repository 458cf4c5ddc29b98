import {minutesInDay} from 'date-fns/constants';
import {format} from 'date-fns/format';
import pluralize from 'localization/pluralize';

/** Gives the two largest units, as in "6 days 23 hr", "3 hr 5 min" or "1 min". */
const formatTimeLeft = seconds => {
  const totalMinutes = Math.ceil(seconds / 60);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / 60);
  const minutes = days > 0 ? 0 : totalMinutes % 60;
  const parts = [
    days > 0 && pluralize(days, 'day', 'days'),
    hours > 0 && `${hours} hr`,
    (minutes > 0 || totalMinutes === 0) && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ');
};

export default {
  confirmTime: 'Connect to confirm the time',
  formatTimeLeft,
  /** Stays in minutes past an hour, as in "1200:00". */
  formatCountdown: seconds =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
  formatTime: time => format(time, 'h:mm a'),
  formatWeekdayTime: time => format(time, 'EEE, h:mm a'),
  formatDateTime: time => format(time, 'EEE, MMM d, h:mm a'),
  formatDate: time => format(time, 'MMM d, yyyy'),
};
