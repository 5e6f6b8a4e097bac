import { convertToAsciiDigits } from './text';

function encodeText(text: string): string {
  // encodeURIComponent throws on a lone surrogate.
  return encodeURIComponent(text.toWellFormed());
}

/** Returns '' for text that is not a single number, such as "555 1234 or 555 9876". */
function toSmsRecipient(phone: string): string {
  const compactPhone = convertToAsciiDigits(phone).replace(
    /[\s()./\p{Pd}]/gu,
    '',
  );
  return /^\+?\d+$/.test(compactPhone) ? compactPhone : '';
}

export function buildSmsUrl(
  operatingSystem: 'ios' | 'android',
  phone: string | null,
  text: string,
): string {
  const separator = operatingSystem === 'ios' ? '&' : '?';
  return `sms:${toSmsRecipient(phone ?? '')}${separator}body=${encodeText(text)}`;
}

export function buildWhatsAppUrl(e164Phone: string, text: string): string {
  return `https://wa.me/${e164Phone.replace('+', '')}?text=${encodeText(text)}`;
}
