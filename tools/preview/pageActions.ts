import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

export function findControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return findControl(page, 'button', name).click();
}

export function openTab(page: Page, label: string): Promise<void> {
  return findControl(page, 'tab', label).click();
}

export function enterSearchQuery(page: Page, query: string): Promise<void> {
  return findControl(page, 'textbox', 'Search species').fill(query);
}

/** Searches the list on screen, which may be the Species tab or a picker, and presses the species' row. */
export async function selectSpecies(page: Page, commonName: string): Promise<void> {
  await enterSearchQuery(page, commonName);
  await pressButton(page, new RegExp(`^${commonName},`));
}

export async function chooseTraits(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    await findControl(page, 'checkbox', label).click();
  }
}

/** Scrolls a section's heading to just under the screen's header. */
export function scrollToHeading(page: Page, name: string): Promise<void> {
  return findControl(page, 'heading', name).evaluate(heading => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}
