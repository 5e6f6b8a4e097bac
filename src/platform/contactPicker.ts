// Only the legacy picker returns the picked contact's values on iOS. The current
// API returns an identifier, and reading that requires address book access.
import {
  presentContactPickerAsync,
  requestPermissionsAsync,
  type ExistingContact,
} from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { ContactPicker, ContactPickResult } from '../types/contacts';

// On Android, expo-contacts interpolates a missing first and last name.
const ANDROID_MISSING_NAME = 'null null';

async function requestPickerAccess(): Promise<boolean> {
  // The iOS picker needs no authorization. Android reads the picked contact by id.
  return Platform.OS === 'ios' || (await requestPermissionsAsync()).granted;
}

function getContactName({ name, company }: ExistingContact): string {
  return name && name !== ANDROID_MISSING_NAME ? name : (company ?? '');
}

export const contactPicker: ContactPicker = {
  async pickContact(): Promise<ContactPickResult> {
    if (!(await requestPickerAccess())) {
      return { status: 'denied' };
    }
    const contact = await presentContactPickerAsync();
    if (!contact) {
      return { status: 'cancelled' };
    }
    return {
      status: 'picked',
      contact: {
        contactId: contact.id,
        name: getContactName(contact),
        phone: contact.phoneNumbers?.[0]?.number ?? null,
      },
    };
  },
};
