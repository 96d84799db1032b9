/** Desktop browsers have no share sheet, so the text goes to the clipboard. */
export function shareTextInBrowser(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}
