/** Matches a window that has room for the phone frame and the control panel. */
export const wideWindowQuery = window.matchMedia(
  '(min-width: 820px) and (min-height: 500px)',
);

/** Returns an element of public/index.html. */
export function getPageElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`public/index.html has no element with id "${id}".`);
  }
  return element;
}

export function setLaunchMessage(message: string): void {
  getPageElement('launch-message').textContent = message;
}
