import type { ReactElement } from 'react';
import type {
  ContactPickResult,
  PickedContact,
} from '../../src/types/contacts';

interface Props {
  onClose: (result: ContactPickResult) => void;
}

// The numbers are in ranges that regulators reserve for fiction.
const CONTACTS: PickedContact[] = [
  { contactId: 'contact-1', name: 'Chloé Martin', phone: '+33 6 39 98 12 34' },
  { contactId: 'contact-2', name: 'Daniel Okafor', phone: '(202) 555-0147' },
  { contactId: 'contact-3', name: 'Grandma', phone: null },
  { contactId: 'contact-4', name: 'Hana Sato', phone: '+1 415-555-0132' },
  { contactId: 'contact-5', name: 'Tom Whitfield', phone: '+44 20 7946 0958' },
];

export function ContactChooser({ onClose }: Props): ReactElement {
  return (
    <div
      className="contact-chooser"
      role="dialog"
      aria-label="Contacts"
      aria-modal
    >
      <header>
        <h2>Contacts</h2>
        <button autoFocus onClick={() => onClose({ status: 'cancelled' })}>
          Cancel
        </button>
      </header>
      {CONTACTS.map(contact => (
        <button
          key={contact.contactId}
          className="contact"
          onClick={() => onClose({ status: 'picked', contact })}
        >
          {contact.name}
          <small>{contact.phone ?? 'No number'}</small>
        </button>
      ))}
    </div>
  );
}
