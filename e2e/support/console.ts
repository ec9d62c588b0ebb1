import type {Page} from '@playwright/test';
import type {Credentials} from './api';

export const DESKTOP_VIEWPORT = {width: 1280, height: 900};

/** As Excel saves it in Brazil: Windows-1252, semicolons and a title row. */
export const PATIENT_SPREADSHEET = {
  name: 'pacientes.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Pacientes ativos',
      'Nome;Data de nascimento;Celular;CPF;E-mail;Convênio',
      'João da Conceição;31/12/1990;(11) 95555-0142;1234567890;;Particular',
      'Lúcia Prado;05/03/1984;(11) 95555-0143;;lucia@example.com;Particular',
      'Rui Teixeira;31/02/1975;(11) 95555-0144;;;Particular',
    ].join('\r\n'),
    'latin1',
  ),
};

export const getConsoleUrl = () => `${process.env.API_URL}/admin`;

/** Finds the fields by id, so that it works in every language. */
export const submitConsoleLogin = async (
  page: Page,
  {login, password}: Credentials,
) => {
  await page.goto(`${getConsoleUrl()}/login`);
  await page.locator('#login').fill(login);
  await page.locator('#password').fill(password);
  await page.locator('main button').click();
};
