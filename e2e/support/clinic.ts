import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {test} from '@playwright/test';
import {type ApiClient, createApiClient, type Credentials} from './api';
import type {Backend} from './backend';
import {CLINIC_TIMEZONE} from './clinicTime';

type Role = 'patient' | 'staff' | 'manager';

export interface Member extends Credentials {
  userId: string;
  membershipId: string;
  patientId: string;
  api: ApiClient;
}

const WORKING_HOURS = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
  weekday,
  start: '08:00',
  end: '18:00',
}));

export const CLINIC_DEFINITION = {
  name: 'Clínica Aurora',
  platform: 'dental',
  timezone: CLINIC_TIMEZONE,
  locale: 'en',
  lat: -23.5614,
  lng: -46.6559,
  phone: '(11) 5555-0100',
  services: [
    {name: 'Cleaning', durationMinutes: 60, price: '180.00'},
    {name: 'Filling', durationMinutes: 30, price: '100.00'},
  ],
  professionals: ['Dr. Marina Souza', 'Dr. Rafael Lima'].map(name => ({
    name,
    specialty: 'General practice',
    councilNumber: 'CRO-SP 000001',
    services: ['Cleaning', 'Filling'],
    workingHours: WORKING_HOURS,
  })),
  issuers: [
    {legalName: 'Aurora Odontologia Ltda.', taxId: '12.ABC.345/01DE-35'},
  ],
  pix: {
    keyType: 'cnpj',
    key: '12ABC34501DE35',
    merchantName: 'Aurora Odontologia',
    merchantCity: 'São Paulo',
  },
};

/** Creates a clinic with the operator's commands. */
export const createClinic = async (
  backend: Backend,
  overrides: object = {},
) => {
  const filePath = test.info().outputPath(`${randomUUID()}.json`);
  await writeFile(
    filePath,
    JSON.stringify({...CLINIC_DEFINITION, ...overrides}),
  );
  const {id} = await backend.runCommand(['create-clinic', filePath]);
  const [{professionalIds, serviceIds}] = await backend.runSql(
    `SELECT ARRAY(SELECT id FROM professional WHERE clinic_id = $1 ORDER BY name) AS "professionalIds",
            ARRAY(SELECT id FROM service WHERE clinic_id = $1 ORDER BY name) AS "serviceIds"`,
    id,
  );

  return {
    id: id as string,
    professionalIds: professionalIds as string[],
    serviceIds: serviceIds as string[],

    async createMember(
      role: Role,
      name: string,
      ...options: string[]
    ): Promise<Member> {
      const credentials = {login: randomUUID(), password: randomUUID()};
      const ids = await backend.runCommand(
        [
          'create-account',
          `--clinic-id=${id}`,
          `--login=${credentials.login}`,
          `--name=${name}`,
          `--role=${role}`,
          '--password-stdin',
          ...options,
        ],
        credentials.password,
      );
      return {
        ...credentials,
        ...ids,
        api: await createApiClient(credentials, id, ids.membershipId),
      };
    },

    async addMembership(
      member: Member,
      role: Role,
      ...options: string[]
    ): Promise<Member> {
      const {login, password} = member;
      const ids = await backend.runCommand([
        'add-membership',
        `--clinic-id=${id}`,
        `--login=${login}`,
        `--role=${role}`,
        ...options,
      ]);
      return {
        ...member,
        ...ids,
        api: await createApiClient({login, password}, id, ids.membershipId),
      };
    },

    bookAppointment: (member: Member, start: string, fields: object = {}) =>
      member.api.post('/appointments', {
        professionalId: professionalIds[0],
        serviceId: serviceIds[0],
        start,
        ...fields,
      }),
  };
};

export type Clinic = Awaited<ReturnType<typeof createClinic>>;
