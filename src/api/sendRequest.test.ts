import {onlineManager} from '@tanstack/react-query';
import {AxiosError} from 'axios';
import {HEALTH_CHECK_INTERVAL_MS, monitorConnectivity} from './connectivity';
import {httpClient} from './httpClient';
import {sendRequest, setRequestScope} from './sendRequest';
import {subscribeToAuthEvents} from './tokenRefresh';
import {
  clearTokens,
  getTokens,
  saveTokens,
  setTokenStorage,
} from './tokenStore';

const REJECTION = {status: 401, data: {code: 'unauthenticated'}};
const NEW_TOKENS = {
  status: 200,
  data: {accessToken: 'new', refreshToken: 'second'},
};

const handleRefresh = jest.fn();
const onAuthEvent = jest.fn();

const handleRequest = config => {
  if (config.url === '/auth/refresh') {
    return handleRefresh();
  }
  const isAuthorized =
    config.url === '/health' || config.headers.Authorization === 'Bearer new';
  return isAuthorized
    ? {status: 200, data: config.headers['X-Membership-Id']}
    : REJECTION;
};

const getHome = () => sendRequest({url: '/home'}).catch(() => 'failed');

let stopMonitoring;

subscribeToAuthEvents(onAuthEvent);
httpClient.defaults.adapter = async config => {
  const response = {...(await handleRequest(config)), config};
  if (response.status !== 200) {
    throw new AxiosError('Rejected', undefined, config, null, response);
  }
  return response;
};

beforeEach(async () => {
  jest.useFakeTimers();
  onAuthEvent.mockReset();
  handleRefresh.mockReset().mockResolvedValue(NEW_TOKENS);
  setTokenStorage({
    getItem: jest.fn(),
    setItem: jest.fn(),
    removeItem: jest.fn(),
  });
  setRequestScope({clinicId: 'clinic', membershipId: 'first'});
  await saveTokens({accessToken: 'expired', refreshToken: 'first'});
  stopMonitoring = monitorConnectivity({
    subscribe: listener => {
      listener(null);
      return jest.fn();
    },
  });
});

afterEach(() => stopMonitoring());

it('shares one refresh between five simultaneous 401s', async () => {
  const results = await Promise.all(Array.from({length: 5}, getHome));

  expect(results).toEqual(Array(5).fill('first'));
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('reports expiry when the server rejects the refresh', async () => {
  handleRefresh.mockResolvedValue(REJECTION);

  await getHome();

  expect(onAuthEvent).toHaveBeenCalledWith({
    type: 'expired',
    code: 'unauthenticated',
  });
});

it.each([
  ['a network failure', () => Promise.reject(new AxiosError('Network Error'))],
  ["a proxy's 403", () => ({status: 403, data: 'Forbidden'})],
])('keeps the tokens when the refresh meets %s', async (_name, respond) => {
  handleRefresh.mockImplementation(respond);

  await getHome();

  expect(getTokens().refreshToken).toBe('first');
});

it('discards a refresh that completes after logout', async () => {
  handleRefresh.mockImplementation(() => clearTokens().then(() => NEW_TOKENS));

  await getHome();

  expect(getTokens()).toBeNull();
});

it('retries with the membership that the request started with', async () => {
  const response = getHome();

  setRequestScope({clinicId: 'clinic', membershipId: 'second'});

  expect(await response).toBe('first');
});

it('treats unknown connectivity as online', () => {
  expect(onlineManager.isOnline()).toBe(true);
});

describe('after the server was unreachable', () => {
  beforeEach(async () => {
    handleRefresh.mockRejectedValue(new AxiosError('Network Error'));
    await getHome();
  });

  it('is offline', () => {
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('is online again once the health check answers', async () => {
    await jest.advanceTimersByTimeAsync(HEALTH_CHECK_INTERVAL_MS);

    expect(onlineManager.isOnline()).toBe(true);
  });
});
