import {spawnSync} from 'node:child_process';

export const PYTHON_PATH = 'server/.venv/bin/python';

export const UVICORN_ARGUMENTS = [
  '-m',
  'uvicorn',
  'prontia.main:create_app',
  '--factory',
];

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 0 -r server/requirements-dev.txt -e server';

/** Exits with the remedy if the virtual environment or one of its packages is missing. */
export const checkServerPackages = (): void => {
  const {error, stderr} = spawnSync(
    PYTHON_PATH,
    ['-c', 'import faker, prontia.main'],
    {encoding: 'utf8'},
  );
  if (error || stderr.includes('ModuleNotFoundError')) {
    console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
};

/** Runs a task of dev/database. A failed task has printed its own remedy, so this only exits. */
export const runDatabaseTask = (
  task: 'create' | 'load-demo' | 'reset-demo' | 'drop',
  env: NodeJS.ProcessEnv,
): void => {
  const {status} = spawnSync(PYTHON_PATH, ['-m', 'dev.database', task], {
    env,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};
