import {CanceledError} from 'axios';
import type {Unsubscribe} from '../device/system';
import {getErrorCode, getErrorStatus} from './errors';
import type {
  AccountRead,
  AuthResponse,
  ErrorCode,
} from './generated/api.schemas';
import {httpClient} from './httpClient';
import {clearTokens, getTokens, saveTokens, type Tokens} from './tokenStore';

type AuthEvent =
  | {type: 'refreshed'; account: AccountRead}
  | {type: 'expired'; code: ErrorCode};

const listeners = new Set<(event: AuthEvent) => void>();
const pendingRefreshes = new Map<Tokens, Promise<string>>();

export const subscribeToAuthEvents = (
  listener: (event: AuthEvent) => void,
): Unsubscribe => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const emitAuthEvent = (event: AuthEvent): void =>
  listeners.forEach(listener => listener(event));

const requestTokens = async (tokens: Tokens): Promise<string> => {
  try {
    const {data} = await httpClient.post<AuthResponse>('/auth/refresh', {
      refreshToken: tokens.refreshToken,
    });
    if (getTokens() !== tokens) {
      throw new CanceledError('The AuthSession ended during its refresh');
    }
    const {user, memberships} = data;
    emitAuthEvent({type: 'refreshed', account: {user, memberships}});
    await saveTokens(data);
    return data.accessToken;
  } catch (error) {
    // Only the server's own rejection ends the AuthSession; a proxy's has no code.
    const code = getErrorCode(error);
    const status = getErrorStatus(error);
    if (code && (status === 401 || status === 403) && getTokens() === tokens) {
      emitAuthEvent({type: 'expired', code});
      await clearTokens();
    }
    throw error;
  } finally {
    pendingRefreshes.delete(tokens);
  }
};

/**
 * Returns an access token other than `rejectedToken`, refreshing if necessary.
 * Concurrent callers share one refresh.
 */
export const getAccessToken = async (
  rejectedToken?: string,
): Promise<string> => {
  const tokens = getTokens();
  if (!tokens) {
    throw new CanceledError('No AuthSession is active');
  }
  if (tokens.accessToken && tokens.accessToken !== rejectedToken) {
    return tokens.accessToken;
  }
  const refresh = pendingRefreshes.get(tokens) ?? requestTokens(tokens);
  pendingRefreshes.set(tokens, refresh);
  return refresh;
};
