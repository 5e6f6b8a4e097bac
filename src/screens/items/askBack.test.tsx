import { screen } from '@testing-library/react-native';
import { triggerEvent } from '../../../test/fakeTimers';
import { renderAppWithItems } from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  openItem,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import { getButton, getHeading } from '../../../test/screenQueries';

const FRIENDLY_TEXT =
  'Hi Sam, hope all is well! Could I have my Drill back? I lent it on 1 Mar. Thanks!';

async function openRequest() {
  const dependencies = await renderAppWithItems([
    {
      person: {
        name: 'Sam',
        personId: null,
        contact: { contactId: 'contact-1', phone: '+442079460018' },
      },
    },
  ]);
  await openItem('Drill');
  await pressButton('Ask back');
  return dependencies;
}

describe('messengers', () => {
  test('opens WhatsApp with the edited text', async () => {
    const { linkOpener } = await openRequest();

    await enterText('Message', 'Drill please');
    await pressButton('WhatsApp');

    expect(linkOpener.openedUrls).toEqual([
      'https://wa.me/442079460018?text=Drill%20please',
    ]);
  });

  test('opens the messenger once on a double tap', async () => {
    const { linkOpener } = await openRequest();

    await doublePressButton('Messages');

    expect(linkOpener.openedUrls).toHaveLength(1);
  });

  test('copies the text', async () => {
    const { clipboard } = await openRequest();

    await pressButton('Copy');

    expect(clipboard.text).toBe(FRIENDLY_TEXT);
    expect(screen.getByText('Message copied')).toBeOnTheScreen();
  });

  test('falls back to the clipboard when the messenger is missing', async () => {
    const { clipboard, linkOpener } = await openRequest();
    linkOpener.handledSchemes = ['https', 'sms'];

    await pressButton('WhatsApp');

    expect(clipboard.text).toBe(FRIENDLY_TEXT);
    expect(screen.getByText(/^That app isn’t available/)).toBeOnTheScreen();
  });

  test('disables the messengers for a blank message', async () => {
    await openRequest();

    await enterText('Message', ' ');

    expect(getButton('Messages')).toBeDisabled();
    expect(getButton('WhatsApp')).toBeDisabled();
  });

  test('shows when the request was last opened', async () => {
    await openRequest();

    await pressButton('Messages');

    expect(screen.getByText('Request last opened')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  test('switches the language of an unedited message at once', async () => {
    await openRequest();

    await pressButton('Message language: English');
    await selectOption('Deutsch');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/1\. März/);
  });

  test('keeps the edits when the user declines a tone switch', async () => {
    await openRequest();
    await enterText('Message', 'Drill please');

    await selectOption('Neutral');
    await pressButton('Keep mine');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Drill please');
  });

  test('replaces the edits when the user confirms a tone switch', async () => {
    await openRequest();
    await enterText('Message', 'Drill please');

    await selectOption('Neutral');
    await pressButton('Replace');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Hello Sam, please return my Drill, lent on 1 Mar. Thank you.',
    );
  });
});

describe('closing', () => {
  test('asks before discarding edits', async () => {
    await openRequest();
    await enterText('Message', 'Drill please');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getHeading('Drill')).toBeOnTheScreen();
  });

  test('closes the dialog above the sheet first on Android Back', async () => {
    const { device } = await openRequest();
    await enterText('Message', 'Drill please');
    await triggerEvent(device.pressBackButton);
    expect(getHeading('Discard changes?')).toBeOnTheScreen();

    await triggerEvent(device.pressBackButton);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Drill please');
  });
});
