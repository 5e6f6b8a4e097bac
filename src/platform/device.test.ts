import { getCalendars, getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';
import { device } from './device';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

beforeEach(() => {
  getLocales.mockReturnValue([GERMAN_LOCALE, { languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
});

test('lists every language and takes the formats from the first', () => {
  expect(device.getLocale()).toEqual({
    languageTags: ['de-DE', 'en-US'],
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('numbers Sunday 0', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

  expect(device.getLocale().firstWeekday).toBe(0);
});

test('reports the Arabic decimal separator as a point', () => {
  getLocales.mockReturnValue([{ languageTag: 'ar-EG', decimalSeparator: '٫' }]);

  expect(device.getLocale().decimalSeparator).toBe('.');
});

test('notifies a foreground listener only when the app becomes active', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const [, changeState] = addEventListener.mock.lastCall;

  changeState('inactive');
  changeState('background');
  changeState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('consumes a Back press that it passes to the listener', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  device.subscribeToBackButton(listener);
  const [, pressBack] = addEventListener.mock.lastCall;

  expect(pressBack()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
