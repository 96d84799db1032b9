import { createAction } from '@reduxjs/toolkit';

export const appActivated = createAction('lifecycle/appActivated');

/** Includes iOS's `inactive` state, because the app switcher can terminate the app from there. */
export const appDeactivated = createAction('lifecycle/appDeactivated');

/** Follows appDeactivated when the app has left the screen. */
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
