import type { Page } from '@playwright/test';

/** Ignores the screens lower in the stack, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
