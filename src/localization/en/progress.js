import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {shiftDay} from 'domain/day';
import pluralize from 'localization/pluralize';
import common from './common';

const TODAY = 'Today';

const formatDay = (day, today) => {
  if (day === today) {
    return TODAY;
  }
  if (day === shiftDay(today, -1)) {
    return 'Yesterday';
  }
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(day), isCurrentYear ? 'EEE, MMM d' : 'MMM d, yyyy');
};

export default {
  title: 'Progress',
  emptyTitle: 'Scan your first page to start.',
  emptyMessage: 'Your pages, minutes and streaks will show up here.',

  range: 'Chart range',
  formatPremiumRange: dayCount =>
    `${common.formatDays(dayCount)}, needs Premium`,

  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  formatStreakLabel: (title, dayCount) =>
    `${title}: ${common.formatDays(dayCount)}`,

  today: TODAY,
  formatDay,
  formatWeekdayInitial: day => format(parseISO(day), 'EEEEE'),
  formatShortDate: day => format(parseISO(day), 'MMM d'),
  formatBarLabel: (dayName, value) => `${dayName}: ${value}`,
  formatGoal: goalPages => `Goal: ${goalPages} a day`,
  minutes: 'Minutes',
  formatEarned: minutes => pluralize(minutes, 'earned', 'earned'),
  formatSpent: minutes => pluralize(minutes, 'spent', 'spent'),
  formatDayPages: ({pageCount, isGoalMet}) =>
    `${common.formatPages(pageCount)}${isGoalMet ? ', goal met' : ''}`,
  formatDayMinutes: (earnedMinutes, spentMinutes) =>
    `${earnedMinutes} min earned, ${spentMinutes} spent`,

  history: {
    formatCredit: minutes => `+${minutes} min`,
    formatRowLabel: (title, time, minutes) =>
      `${title}, ${time}, ${common.formatMinutes(minutes)} earned`,
    rowHint: 'Asks whether to delete this page',
    deleteHint: 'Swipe or tap a page to delete it.',
    loadFailed: "Couldn't load your pages.",
    deleteTitle: 'Delete this page?',
    formatDeleteMessage: (minutes, companionName) =>
      `This takes back up to ${common.formatMinutes(minutes)} from your balance. That day's pages, your streak and ${companionName}'s growth update too.`,
    deletePage: 'Delete page',
    keepPage: 'Keep page',
    deleted: 'Page deleted',
  },
};
