/** The real server and the preview's production build, on a database and ports of their own. */
import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import {
  checkServerPackages,
  PYTHON_PATH,
  runDatabaseTask,
  UVICORN_ARGUMENTS,
} from '../../dev/scripts/python';
import {startMailbox} from './mailbox';

const START_TIMEOUT_MS = 120_000;

const buildDatabaseUrl = () => {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/prontia_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
};

const startServer = (port: number) => {
  const options = [
    `--port=${port}`,
    '--log-level=warning',
    '--timeout-keep-alive=120',
  ];
  const server = spawn(PYTHON_PATH, [...UVICORN_ARGUMENTS, ...options], {
    stdio: 'inherit',
  });
  const exit = once(server, 'exit');
  return async () => {
    server.kill();
    await exit;
  };
};

const startPreview = async () => {
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'prontia-preview-'));
  const config = {configFile: 'dev/browser/vite.config.mts', build: {outDir}};
  await build({...config, logLevel: 'error'});
  const server = await preview({
    ...config,
    logLevel: 'silent',
    preview: {port: 0},
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  };
};

/** Publishes API_URL and PREVIEW_URL in the environment, and returns the teardown. */
export const startStack = async (databaseTask: 'create' | 'load-demo') => {
  const {default: getPort} = await import('get-port');
  const apiPort = await getPort({host: '127.0.0.1'});
  Object.assign(process.env, {
    DATABASE_URL: buildDatabaseUrl(),
    JWT_SECRET: randomBytes(32).toString('hex'),
    BCRYPT_ROUNDS: '4',
    LOG_LEVEL: 'WARNING',
    API_URL: `http://127.0.0.1:${apiPort}`,
  });
  checkServerPackages();
  runDatabaseTask(databaseTask, process.env);

  const teardowns = [async () => runDatabaseTask('drop', process.env)];
  const stopStack = async () => {
    for (const runTeardown of teardowns.reverse()) {
      await runTeardown();
    }
  };
  try {
    teardowns.push(await startMailbox());
    teardowns.push(startServer(apiPort));
    teardowns.push(await startPreview());
    await expect(() => fetch(`${process.env.API_URL}/health`)).toPass({
      timeout: START_TIMEOUT_MS,
    });
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
};
