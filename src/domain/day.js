import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';

/** Returns the 'YYYY-MM-DD' of `time` in the phone's current time zone. */
export const getLocalDay = time => formatISO(time, {representation: 'date'});

export const shiftDay = (day, dayCount) =>
  getLocalDay(addDays(parseISO(day), dayCount));

export const getNextLocalMidnight = time =>
  startOfDay(addDays(time, 1)).getTime();
