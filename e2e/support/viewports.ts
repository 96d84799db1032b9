export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** The space that the status bar and the home indicator take. */
export const PHONE_INSETS = { top: 47, bottom: 34 };
export const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
