/** The access token lives in memory only. The refresh token is also in secure storage. */
import type {SecureStorage} from '../device/storage';

const REFRESH_TOKEN_KEY = 'com.prontia.app.refreshToken';

export interface Tokens {
  /** Null after a cold start, until the first refresh. */
  accessToken: string | null;
  refreshToken: string;
}

let secureStorage: SecureStorage;
let tokens: Tokens | null = null;

export const setTokenStorage = (storage: SecureStorage): void => {
  secureStorage = storage;
};

export const getTokens = (): Tokens | null => tokens;

export const saveTokens = async ({
  accessToken,
  refreshToken,
}: Tokens): Promise<void> => {
  tokens = {accessToken, refreshToken};
  try {
    await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
  } catch {
    // The AuthSession still lasts until the app closes.
  }
};

/** Returns false if secure storage holds no readable refresh token. */
export const restoreTokens = async (): Promise<boolean> => {
  const refreshToken = await secureStorage
    .getItem(REFRESH_TOKEN_KEY)
    .catch(() => null);
  tokens = refreshToken ? {accessToken: null, refreshToken} : null;
  return tokens !== null;
};

export const clearTokens = async (): Promise<void> => {
  tokens = null;
  try {
    await secureStorage.removeItem(REFRESH_TOKEN_KEY);
  } catch {
    // The token is never restored, because its stored session is erased.
  }
};
