export type Messenger = 'sms' | 'whatsApp';

/** A message that asks for items back. */
export interface ReturnRequest {
  messenger: Messenger;
  phone: string | null;
  text: string;
  itemIds: string[];
}

/** 'opened' does not mean that the user sent the message. */
export type RequestResult = 'opened' | 'cancelled' | 'copied';
