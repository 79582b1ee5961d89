import { getCalendars } from 'expo-localization';

import { formatTime, formatTimeWithDay, formatZonedTime, truncateText } from '../format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: jest.fn(),
}));

const INSTANT = '2027-10-10T01:00:00Z';
const DEFAULT_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function setPhoneTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ uses24hourClock: true, timeZone }]);
}

it.each([
  ['America/Los_Angeles', '18:00'],
  ['Europe/Oslo', '03:00 tomorrow'],
  ['Asia/Tokyo', '10:00'],
])('determines the day in the current time zone, %s', (timeZone, expectedLabel) => {
  setPhoneTimeZone(timeZone);
  expect(formatTimeWithDay(INSTANT, '2027-10-09T20:00:00Z')).toBe(expectedLabel);
});

it('uses the default time zone if Intl rejects the name that the phone reports', () => {
  setPhoneTimeZone('GMT+02:00');
  expect(formatTime(INSTANT)).toBe(formatTime(INSTANT, DEFAULT_TIME_ZONE));
});

it('names the default time zone if the phone does not know that of the trip', () => {
  setPhoneTimeZone('UTC');
  expect(formatZonedTime(INSTANT, 'Europe/Unknown')).toBe(
    formatZonedTime(INSTANT, DEFAULT_TIME_ZONE),
  );
});

it.each([
  ['Priya', 'Priya'],
  ['Sam Lee', 'Sam…'],
  ['🥾🥾🥾🥾🥾🥾', '🥾🥾🥾🥾…'],
])('truncates %s to 5 code points', (text, expectedText) => {
  expect(truncateText(text, 5)).toBe(expectedText);
});
