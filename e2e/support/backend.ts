import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {PYTHON_PATH} from '../../dev/scripts/python';

/** Runs the operator's commands, and SQL for states that no command or route produces. */
export const startBackend = () => {
  const runner = spawn(PYTHON_PATH, ['-m', 'dev.database.fixture_runner'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const responseLines = createInterface(runner.stdout)[Symbol.asyncIterator]();

  const sendRequest = async (request: object) => {
    runner.stdin.write(`${JSON.stringify(request)}\n`);
    const {result, error} = JSON.parse((await responseLines.next()).value);
    if (error) {
      throw new Error(error);
    }
    return result;
  };

  return {
    runCommand: (commandArguments: string[], stdin?: string) =>
      sendRequest({arguments: commandArguments, stdin}),
    runSql: (sql: string, ...parameters: unknown[]) =>
      sendRequest({sql, parameters}),
    stopRunner: () => runner.stdin.end(),
  };
};

export type Backend = ReturnType<typeof startBackend>;
