import { createAction } from '@reduxjs/toolkit';

export const appActivated = createAction('lifecycle/appActivated');

/** Includes iOS's `inactive` state, because the app switcher can terminate the app from there. */
export const appDeactivated = createAction('lifecycle/appDeactivated');
