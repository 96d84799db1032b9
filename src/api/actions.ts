import { createAction } from '@reduxjs/toolkit';

/** A request ended with a response of any status, or with a network failure or a timeout. */
export const requestSettled = createAction<{ hasResponse: boolean }>('request/settled');

export type TokenRejection = { token: string; code?: string };

/** The server answered 401, with the error `code`, to a request that carried `token`. */
export const tokenRejected = createAction<TokenRejection>('request/tokenRejected');
