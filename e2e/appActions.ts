import type { Locator, Page } from '@playwright/test';
import { locateApp } from './previewPage';

export function locateButton(page: Page, name: string): Locator {
  return locateApp(page).getByRole('button', { name, exact: true });
}

export function locateItemRow(page: Page, title: string): Locator {
  return locateApp(page).getByRole('button', { name: `${title},` });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return locateButton(page, name).click();
}

/** Presses the button that opens the browser's file chooser and selects `filePath`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  filePath: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(filePath);
}

/** Presses the button that shares a file and resolves to the path of the download. */
export async function downloadFile(
  page: Page,
  buttonName: string,
): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return download.path();
}

export async function fillNewItem(
  page: Page,
  title: string,
  personName: string,
): Promise<void> {
  await pressButton(page, 'Add item');
  await page.getByRole('textbox', { name: 'What is it?' }).fill(title);
  await page.getByRole('textbox', { name: 'Who has it?' }).fill(personName);
}

export async function addItem(
  page: Page,
  title: string,
  personName: string,
): Promise<void> {
  await fillNewItem(page, title, personName);
  await pressButton(page, 'Save');
  await locateItemRow(page, title).waitFor();
}
