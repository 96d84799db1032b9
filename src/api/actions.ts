import { createAction } from '@reduxjs/toolkit';

/** A request ended with a response of any status, or with a network failure or a timeout. */
export const requestSettled = createAction<{ hasResponse: boolean }>('request/settled');

/** The server answered 401 to a request that carried `token`. */
export const tokenRejected = createAction<{ token: string }>('request/tokenRejected');
