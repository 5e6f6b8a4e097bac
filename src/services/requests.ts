import { setLastAskedAt } from '../db/itemRepository';
import { buildSmsUrl, buildWhatsAppUrl } from '../domain/messageLinks';
import { isE164Phone } from '../domain/phone';
import type {
  Messenger,
  RequestResult,
  ReturnRequest,
} from '../domain/request';
import type { Dependencies } from '../types/dependencies';

/** Rejects when the messenger is missing or refuses the link. */
type OpenMessenger = (
  dependencies: Dependencies,
  request: ReturnRequest,
) => Promise<RequestResult>;

const WHATSAPP_SCHEME_URL = 'whatsapp://send';

async function openSms(
  { device, linkOpener }: Dependencies,
  { phone, text }: ReturnRequest,
): Promise<RequestResult> {
  await linkOpener.openUrl(buildSmsUrl(device.operatingSystem, phone, text));
  return 'opened';
}

async function openWhatsApp(
  { linkOpener, shareSheet }: Dependencies,
  { phone, text }: ReturnRequest,
): Promise<RequestResult> {
  if (phone === null || !isE164Phone(phone)) {
    return (await shareSheet.shareText(text)) === 'shared'
      ? 'opened'
      : 'cancelled';
  }
  // Without WhatsApp, the https link would send the number and text to a web server.
  if (!(await linkOpener.canOpenUrl(WHATSAPP_SCHEME_URL))) {
    throw new Error(`no app handles ${WHATSAPP_SCHEME_URL}`);
  }
  await linkOpener.openUrl(buildWhatsAppUrl(phone, text));
  return 'opened';
}

const MESSENGERS: Record<Messenger, OpenMessenger> = {
  sms: openSms,
  whatsApp: openWhatsApp,
};

/** Opens the request in its messenger, or copies the text when that is not possible. */
export async function openRequest(
  dependencies: Dependencies,
  request: ReturnRequest,
): Promise<RequestResult> {
  const { clipboard, clock, database } = dependencies;
  let result: RequestResult;
  try {
    result = await MESSENGERS[request.messenger](dependencies, request);
  } catch {
    await clipboard.copyText(request.text);
    return 'copied';
  }
  if (result === 'opened') {
    // The messenger is already open, so an error here would invite a second request.
    await Promise.allSettled([
      database.runTransaction(executor =>
        setLastAskedAt(executor, request.itemIds, clock.getNow().toISOString()),
      ),
    ]);
  }
  return result;
}
