import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { ApiError } from './generated';

/** One message per field, keyed by its dotted path, such as `vital_sets.0.spo2`. */
export type FieldErrors = Record<string, string>;

/** The error of every endpoint. `message` is written for the user. */
export interface RequestError extends Omit<ApiError, 'errors'> {
  /** The HTTP status. Null for a socket request, and when no response arrived. */
  status: number | null;
  fieldErrors: FieldErrors;
}

export const OFFLINE_ERROR: RequestError = {
  status: null,
  code: 'offline',
  message: "You're offline. Check your connection and try again.",
  fieldErrors: {},
};

const UNEXPECTED_ERROR: RequestError = {
  status: null,
  code: 'unexpected',
  message: 'Something went wrong. Try again in a moment.',
  fieldErrors: {},
};

function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

function isRequestError(value: unknown): value is RequestError {
  return isApiError(value) && 'fieldErrors' in value;
}

export function toFieldErrors(messagesByField: Record<string, string[]>): FieldErrors {
  return Object.fromEntries(
    Object.entries(messagesByField).map(([field, messages]) => [field, messages.join(' ')]),
  );
}

export function convertApiError({ errors = {}, ...details }: ApiError): RequestError {
  return { ...details, status: null, fieldErrors: toFieldErrors(errors) };
}

export function convertFetchError(error: FetchBaseQueryError): RequestError {
  if (error.status === 'PARSING_ERROR') {
    // `data` is empty when the body's stream failed. A success that is not JSON was truncated, or came from a
    // captive portal.
    const isErrorPage = error.originalStatus >= 400 && error.data !== '';
    return isErrorPage ? { ...UNEXPECTED_ERROR, status: error.originalStatus } : OFFLINE_ERROR;
  }
  if (typeof error.status !== 'number') {
    return OFFLINE_ERROR;
  }
  if (!isApiError(error.data)) {
    return { ...UNEXPECTED_ERROR, status: error.status };
  }
  return { ...convertApiError(error.data), status: error.status };
}

/** Narrows a hook's `error` or a caught value. Any other exception becomes a generic error. */
export function toRequestError(error: unknown): RequestError {
  return isRequestError(error) ? error : UNEXPECTED_ERROR;
}

export function isOfflineError(error: unknown): boolean {
  return toRequestError(error).code === OFFLINE_ERROR.code;
}

/** The server gives the same answer for a deleted resource and for one that the user may not access. */
export function isNotFoundError(error: unknown): boolean {
  return toRequestError(error).code === 'not_found';
}

export function getErrorMessage(error: unknown): string {
  return toRequestError(error).message;
}
