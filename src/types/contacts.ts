export interface PickedContact {
  /** Valid on this device only. */
  contactId: string;
  /** Empty when the contact has no name. */
  name: string;
  /** The contact's first number, as stored in the address book. */
  phone: string | null;
}

export type ContactPickResult =
  | { status: 'picked'; contact: PickedContact }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ContactPicker {
  pickContact(): Promise<ContactPickResult>;
}
