const API_PORT = 8000;

/** The API runs on the host from which Metro served `bundleUrl`. */
export const getDevelopmentApiUrl = (bundleUrl: string): string =>
  `http://${new URL(bundleUrl).hostname || 'localhost'}:${API_PORT}`;
