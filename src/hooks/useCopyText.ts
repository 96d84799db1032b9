import { setStringAsync } from 'expo-clipboard';

import { useToast } from './useToast';

/** Returns a function that writes text to the clipboard and reports the outcome. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const showToast = useToast();

  return async function copyText(text, successMessage) {
    try {
      await setStringAsync(text);
      showToast(successMessage);
    } catch {
      showToast("Couldn't copy. Try again.", 'error');
    }
  };
}
