import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as a repeated name, without brackets.
  paramsSerializer: {indexes: null},
});
