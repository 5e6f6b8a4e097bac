import { buildSmsUrl } from './messageLinks';

test.each([
  [null, 'sms:?body=Hi'],
  ['(555) 01-23', 'sms:5550123?body=Hi'],
  ['555\u20110123', 'sms:5550123?body=Hi'],
  ['٥٥٥ ٠١٢٣', 'sms:5550123?body=Hi'],
  ['555 0123 or 555 0199', 'sms:?body=Hi'],
  ['555?body=Other', 'sms:?body=Hi'],
])('addresses the phone %j as %s', (phone, expected) => {
  expect(buildSmsUrl('android', phone, 'Hi')).toBe(expected);
});

test('encodes a lone surrogate as the replacement character', () => {
  expect(buildSmsUrl('android', null, '\ud83e')).toBe('sms:?body=%EF%BF%BD');
});
