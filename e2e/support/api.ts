import axios from 'axios';

export interface Credentials {
  login: string;
  password: string;
}

/** Returns an HTTP client that is logged in, for arranging and checking data. */
export const createApiClient = async (
  credentials: Credentials,
  clinicId: string,
  membershipId?: string,
) => {
  const client = axios.create({baseURL: process.env.API_URL, proxy: false});
  client.interceptors.response.use(undefined, error => {
    error.message += `: ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  const {data} = await client.post('/auth/login', credentials);
  client.defaults.headers.common = {
    Authorization: `Bearer ${data.accessToken}`,
    'X-Clinic-Id': clinicId,
    'X-Membership-Id': membershipId,
  };
  return {
    get: async (path: string, params?: object) =>
      (await client.get(path, {params})).data,
    post: async (path: string, body: object = {}) =>
      (await client.post(path, body)).data,
    put: async (path: string, body: object) =>
      (await client.put(path, body)).data,
    patch: async (path: string, body: object) =>
      (await client.patch(path, body)).data,
  };
};

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>;
