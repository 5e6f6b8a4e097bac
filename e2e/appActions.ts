import type { Locator, Page } from '@playwright/test';
import { locateApp } from './previewPage';

const MAX_SCROLL_DISTANCE = 10_000;

interface MemoryFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function locateButton(page: Page, name: string): Locator {
  return locateApp(page).getByRole('button', { name, exact: true });
}

export function locateItemRow(page: Page, title: string): Locator {
  return locateApp(page).getByRole('button', { name: `${title},` });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return locateButton(page, name).click();
}

/** A row's accessible name starts with `label` and goes on with its details. */
export function pressRow(page: Page, label: string): Promise<void> {
  return locateApp(page)
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Scrolls the view that is at the center of the screen. */
export async function scrollToEnd(page: Page): Promise<void> {
  await locateApp(page).hover();
  await page.mouse.wheel(0, MAX_SCROLL_DISTANCE);
}

export function createTextFile(name: string, text: string): MemoryFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Presses the button that opens the browser's file chooser and selects `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: string | MemoryFile,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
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
