import { formatPhoneForDisplay, normalizePhone } from './phone';

test.each([
  ['0151 23456789', 'DE', '+4915123456789'],
  ['0049 151 23456789', 'GB', '+4915123456789'],
  ['+49 (0)151 234-56789', null, '+4915123456789'],
  ['\u202a(202)\u00a0555\u20110123\u202c', 'US', '+12025550123'],
  ['٠١٠٠١٢٣٤٥٦٧', 'EG', '+201001234567'],
])('converts "%s" in region %s to %s', (text, regionCode, expected) => {
  expect(normalizePhone(text, regionCode)).toBe(expected);
});

test.each([
  ['0151 23456789', null],
  ['0151 23456789', '419'],
  ['555 0123', 'US'],
  ['202 555 0123 ext. 4', 'US'],
  ['202 555 0123 (work)', 'US'],
])('keeps "%s" in region %s as typed', (text, regionCode) => {
  expect(normalizePhone(text, regionCode)).toBe(text);
});

test('converts blank text to null', () => {
  expect(normalizePhone('  ', 'DE')).toBeNull();
});

test.each([
  ['+12025550123', '+1 202 555 0123'],
  ['555 0123', '555 0123'],
])('displays %s as %s', (phone, expected) => {
  expect(formatPhoneForDisplay(phone)).toBe(expected);
});
