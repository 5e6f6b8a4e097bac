import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { MAX_PHONE_LENGTH } from './person';
import { sanitizeText } from './text';

/** Address books wrap numbers in invisible direction marks. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/**
 * Returns E.164 when `text` is a valid number in `regionCode`, null when it is
 * blank, and otherwise the text as typed.
 */
export function normalizePhone(
  text: string,
  regionCode: string | null,
): string | null {
  const typedPhone = sanitizeText(
    text.replace(FORMAT_CHARACTERS, '').slice(0, MAX_PHONE_LENGTH),
  );
  if (typedPhone === '') {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(typedPhone, {
    defaultCountry:
      regionCode !== null && isSupportedCountry(regionCode)
        ? regionCode
        : undefined,
    extract: false,
  });
  // E.164 cannot hold an extension.
  return phoneNumber?.isValid() && phoneNumber.ext === undefined
    ? phoneNumber.number
    : typedPhone;
}

export function isE164Phone(phone: string): boolean {
  return (
    /^\+\d+$/.test(phone) &&
    parsePhoneNumberFromString(phone)?.isValid() === true
  );
}

/** Groups the digits of an international number; other text is unchanged. */
export function formatPhoneForDisplay(phone: string): string {
  return (
    parsePhoneNumberFromString(phone, {
      extract: false,
    })?.formatInternational() ?? phone
  );
}
