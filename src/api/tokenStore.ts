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
  await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
};

/** Returns false if secure storage holds no refresh token. */
export const restoreTokens = async (): Promise<boolean> => {
  const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
  tokens = refreshToken ? {accessToken: null, refreshToken} : null;
  return tokens !== null;
};

export const clearTokens = async (): Promise<void> => {
  tokens = null;
  await secureStorage.removeItem(REFRESH_TOKEN_KEY);
};
