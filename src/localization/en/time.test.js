import time from './time';

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [72000, '1200:00'],
])('formats a countdown of %i seconds as %s', (seconds, expected) => {
  expect(time.formatCountdown(seconds)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [1, '1 min'],
  [3600, '1 hr'],
  [11100, '3 hr 5 min'],
  [86399, '1 day'],
  [604000, '6 days 23 hr'],
])('formats %i remaining seconds as %s', (seconds, expected) => {
  expect(time.formatTimeLeft(seconds)).toBe(expected);
});
