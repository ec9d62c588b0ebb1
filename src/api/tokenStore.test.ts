import {
  clearTokens,
  getTokens,
  restoreTokens,
  saveTokens,
  setTokenStorage,
} from './tokenStore';

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

describe('when secure storage fails', () => {
  beforeEach(() => {
    const rejectCall = () => Promise.reject(new Error('Keystore unavailable'));
    setTokenStorage({
      getItem: rejectCall,
      setItem: rejectCall,
      removeItem: rejectCall,
    });
  });

  it('keeps new tokens in memory', async () => {
    await saveTokens(TOKENS);

    expect(getTokens()).toEqual(TOKENS);
  });

  it('restores no token', async () => {
    expect(await restoreTokens()).toBe(false);
  });

  it('still clears the tokens in memory', async () => {
    await saveTokens(TOKENS);

    await clearTokens();

    expect(getTokens()).toBeNull();
  });
});
