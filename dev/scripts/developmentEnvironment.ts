/** The server's settings in development. The caller's environment overrides them. */
export const developmentEnvironment = {
  DATABASE_URL: 'postgresql:///prontia_dev',
  JWT_SECRET: 'development-only-secret-never-use-in-production',
  API_HOST: '127.0.0.1',
  API_PORT: '8000',
  METRO_PORT: '8081',
  PREVIEW_PORT: '5173',
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: '1025',
  SMTP_SECURITY: 'none',
  MAIL_FROM: 'prontia@example.com',
  ...process.env,
};
