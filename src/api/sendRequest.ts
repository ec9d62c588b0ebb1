/** The function through which the generated client sends every request. */
import {type AxiosError, type AxiosRequestConfig, isAxiosError} from 'axios';
import {getErrorCode} from './errors';
import type {ErrorCode, ErrorResponse} from './generated/api.schemas';
import {httpClient} from './httpClient';
import {getAccessToken} from './tokenRefresh';
import {getTokens} from './tokenStore';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set on a request's first attempt, which is the only one that is retried. */
    retryableToken?: string;
    /** Sends the request through this membership instead of the active one. */
    scope?: RequestScope;
  }
}

/** The generated hooks use this name for their error type. */
export type ErrorType<Body = ErrorResponse> = AxiosError<Body>;

export interface RequestScope {
  clinicId: string;
  membershipId: string;
}

// A refresh renews the token, returns the current memberships, or ends the AuthSession.
const REFRESH_ERROR_CODES: (ErrorCode | undefined)[] = [
  'unauthenticated',
  'temporary_password_expired',
  'account_blocked',
  'membership_inactive',
];

let requestScope: RequestScope | null = null;

export const getRequestScope = (): RequestScope | null => requestScope;

export const setRequestScope = (scope: RequestScope | null): void => {
  requestScope = scope;
};

export const sendRequest = async <Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> => {
  // Read before any await, so that a membership switch cannot redirect the request.
  const scope = options?.scope ?? requestScope;
  const headers = {
    ...config.headers,
    'X-Clinic-Id': scope?.clinicId,
    'X-Membership-Id': scope?.membershipId,
  };
  const accessToken = getTokens() ? await getAccessToken() : undefined;
  const response = await httpClient.request<Body>({
    ...config,
    ...options,
    headers: {
      ...headers,
      Authorization: accessToken && `Bearer ${accessToken}`,
    },
    retryableToken: accessToken,
  });
  return response.data;
};

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  const config = isAxiosError(error) ? error.config : undefined;
  if (
    !config?.retryableToken ||
    !REFRESH_ERROR_CODES.includes(getErrorCode(error))
  ) {
    throw error;
  }
  const accessToken = await getAccessToken(config.retryableToken);
  config.headers.Authorization = `Bearer ${accessToken}`;
  return httpClient.request({...config, retryableToken: undefined});
});
