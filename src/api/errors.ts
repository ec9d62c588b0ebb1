import {isAxiosError, isCancel} from 'axios';
import type {ErrorCode, ErrorResponse} from './generated/api.schemas';

// What a proxy answers without the server, and the server without its database.
const UNAVAILABLE_STATUSES = [502, 503, 504];

export const getErrorStatus = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

/** Returns the body of the server's rejection, if `error` is one. */
export const getErrorResponse = (error: unknown): ErrorResponse | undefined => {
  const body = isAxiosError<ErrorResponse>(error)
    ? error.response?.data
    : undefined;
  return body?.code ? body : undefined;
};

export const getErrorCode = (error: unknown): ErrorCode | undefined =>
  getErrorResponse(error)?.code;

export const isConnectionError = (error: unknown): boolean => {
  if (isCancel(error) || !isAxiosError(error)) {
    return false;
  }
  return (
    !error.response || UNAVAILABLE_STATUSES.includes(error.response.status)
  );
};
