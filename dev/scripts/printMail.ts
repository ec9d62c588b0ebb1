import {developmentEnvironment} from './developmentEnvironment';
import {startMailServer} from './mailServer';

startMailServer(
  Number(developmentEnvironment.SMTP_PORT),
  ({to, subject, text}) =>
    console.log(`To: ${to?.[0]?.address}\nSubject: ${subject}\n\n${text}`),
);
