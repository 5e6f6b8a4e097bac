import { createRoot } from 'react-dom/client';
import type {
  ContactPicker,
  ContactPickResult,
} from '../../src/types/contacts';
import { getPageElement } from '../page';
import { getOptions } from '../previewOptions';
import { ContactChooser } from './ContactChooser';

export const contactPicker: ContactPicker = {
  async pickContact() {
    if (getOptions().contacts === 'denied') {
      return { status: 'denied' };
    }
    const root = createRoot(getPageElement('system-sheet'));
    const result = await new Promise<ContactPickResult>(resolve => {
      root.render(<ContactChooser onClose={resolve} />);
    });
    root.unmount();
    return result;
  },
};
