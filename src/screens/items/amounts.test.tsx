import { screen } from '@testing-library/react-native';
import { renderAppWithItems } from '../../../test/renderApp';
import {
  enterText,
  openItem,
  openPerson,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import { getButton, listRowTitles } from '../../../test/screenQueries';

const CASH = { title: 'Cash', categoryId: 'money', amountText: '60' };

async function saveMoneyLoan(amountText: string) {
  await enterText('Amount', amountText);
  await enterText('What is it?', 'Cash');
  await enterText('Who has it?', 'Sam');
  await pressButton('Save');
}

async function recordRepayment(amountText: string) {
  await pressButton('Part returned');
  await enterText('Amount paid back', amountText);
  await pressButton('Save');
}

describe('amount field', () => {
  beforeEach(async () => {
    await renderAppWithItems([], {
      locale: { currencyCode: 'EUR', decimalSeparator: ',' },
    });
    await pressButton('Add item');
    await selectOption('Money');
  });

  test('uses the currency and decimal separator of the phone', async () => {
    await saveMoneyLoan('12,50');

    expect(listRowTitles()).toEqual(['Cash (€12.50)']);
  });

  test('saves another currency', async () => {
    await pressButton('Currency: EUR');
    await enterText('Search by code, such as CHF', 'jp');
    await selectOption('JPY');

    await saveMoneyLoan('500');

    expect(listRowTitles()).toEqual(['Cash (¥500)']);
  });

  test('shows a field error for a lone separator', async () => {
    await saveMoneyLoan(',');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Enter an amount above zero/,
    );
  });

  test('clears the error when the currency changes to one with enough decimals', async () => {
    await saveMoneyLoan('1,2345');
    await enterText('Amount', '0,125');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await pressButton('Currency: EUR');
    await enterText('Search by code, such as CHF', 'kwd');
    await selectOption('KWD');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('repayments', () => {
  beforeEach(async () => {
    await renderAppWithItems([CASH]);
    await openItem('Cash');
  });

  test('shows the outstanding amount in the row', async () => {
    await recordRepayment('20');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(['Cash (£40.00)']);
  });

  test('refuses more than is outstanding', async () => {
    await recordRepayment('61');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That’s more than is still outstanding.',
    );
  });

  test('removes the Undo toast that would cover the next sheet', async () => {
    await recordRepayment('20');

    await pressButton('Part returned');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('removes an entry', async () => {
    await recordRepayment('20');

    await pressButton('Remove £20.00 from 10 Mar');
    await pressButton('Delete');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(['Cash (£60.00)']);
  });

  test('keeps an entry when its removal is cancelled', async () => {
    await recordRepayment('20');

    await pressButton('Remove £20.00 from 10 Mar');
    await pressButton('Cancel');

    expect(screen.getByText('£20.00 back')).toBeOnTheScreen();
  });

  test('shows a field error for an amount below the repayments', async () => {
    await recordRepayment('20');
    await pressButton('Edit');

    await enterText('Amount', '10');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^This doesn’t fit the parts already returned/,
    );
  });

  test('marks the item returned at zero', async () => {
    await recordRepayment('60');

    expect(getButton('Lend again')).toBeOnTheScreen();
  });

  test('reverses only the closing entry on Undo', async () => {
    await recordRepayment('20');
    await recordRepayment('40');

    await pressButton('Undo');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(['Cash (£40.00)']);
  });
});

test('shows the outstanding quantity in the row after a partial return', async () => {
  await renderAppWithItems([{ title: 'Chairs', quantityText: '6' }]);
  await openItem('Chairs');

  await pressButton('Part returned');
  await enterText('How many came back?', '4');
  await pressButton('Save');
  await pressButton('Back');

  expect(listRowTitles()).toEqual(['Chairs (2 of 6)']);
});

describe('totals', () => {
  const LOANS = [
    CASH,
    { ...CASH, amountText: '4.60' },
    { ...CASH, amountText: '10', currency: 'EUR' },
    { ...CASH, amountText: '5', currency: 'EUR' },
  ];

  test('shows one for each currency on the summary card', async () => {
    await renderAppWithItems(LOANS);

    expect(screen.getByText('£64.60')).toBeOnTheScreen();
    expect(screen.getByText('€15.00')).toBeOnTheScreen();
  });

  test('shows one for each currency on the person', async () => {
    await renderAppWithItems([...LOANS, { ...CASH, personName: 'Ada' }]);

    await openPerson('Sam');

    expect(screen.getByText('£64.60')).toBeOnTheScreen();
    expect(screen.getByText('€15.00')).toBeOnTheScreen();
  });

  test('shows none without amounts', async () => {
    await renderAppWithItems([{ title: 'Drill' }]);

    expect(screen.queryByText('Owed to you')).toBeNull();
  });
});

test('focuses the amount when Money is selected', async () => {
  await renderAppWithItems([]);
  await pressButton('Add item');

  await selectOption('Money');

  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
});

test('leaves the amount unfocused when a money item is edited', async () => {
  await renderAppWithItems([CASH]);
  await openItem('Cash');

  await pressButton('Edit');

  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);
});
