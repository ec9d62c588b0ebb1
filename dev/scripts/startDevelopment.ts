import concurrently from 'concurrently';
import {developmentEnvironment} from './developmentEnvironment';
import {
  checkServerPackages,
  PYTHON_PATH,
  runDatabaseTask,
  UVICORN_ARGUMENTS,
} from './python';

const {API_HOST, API_PORT, METRO_PORT, PREVIEW_PORT} = developmentEnvironment;
const apiUrl = `http://127.0.0.1:${API_PORT}`;
const env = {...developmentEnvironment, API_URL: apiUrl};

checkServerPackages();
runDatabaseTask('load-demo', env);

console.log(`
  Browser preview  http://127.0.0.1:${PREVIEW_PORT}
  API              ${apiUrl}
  Metro            http://127.0.0.1:${METRO_PORT}  (npm run android, npm run ios)
  Console          http://localhost:${API_PORT}/admin
  Mail             printed here
  Test logins      dev/testLogins.json, and beside the preview

  Press Ctrl-C to stop.
`);

const commands = [
  {name: 'mail', command: 'tsx dev/scripts/printMail.ts'},
  {
    name: 'api',
    command: `${PYTHON_PATH} ${UVICORN_ARGUMENTS.join(' ')} --host ${API_HOST} --port ${API_PORT} --reload --reload-dir server/prontia`,
  },
  {
    name: 'metro',
    command: `react-native start --port ${METRO_PORT} --no-interactive`,
  },
  {
    name: 'preview',
    command: `vite --config dev/browser/vite.config.mts --port ${PREVIEW_PORT} --strictPort`,
  },
];

concurrently(
  commands.map(command => ({...command, env})),
  {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
).result.catch(() => {
  process.exitCode = 1;
});
