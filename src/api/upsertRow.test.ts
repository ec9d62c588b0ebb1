import {upsertRow} from './upsertRow';

const buildRejection = (code: string) => ({
  isAxiosError: true,
  response: {data: {code}},
});

const upsertDose = (createRow: () => Promise<{dose: string; source: string}>) =>
  upsertRow({
    content: '250 mg',
    getContent: ({dose}) => dose,
    createRow,
    updateRow: async () => ({dose: '250 mg', source: 'update'}),
  });

it('sends no update if the created row has the content', async () => {
  const row = await upsertDose(async () => ({
    dose: '250 mg',
    source: 'create',
  }));

  expect(row.source).toBe('create');
});

it('updates a row that a repeated request returns with other content', async () => {
  const row = await upsertDose(async () => ({
    dose: '500 mg',
    source: 'create',
  }));

  expect(row.source).toBe('update');
});

it('updates the row after an id conflict', async () => {
  const row = await upsertDose(() =>
    Promise.reject(buildRejection('id_conflict')),
  );

  expect(row.source).toBe('update');
});

it('rethrows any other error', async () => {
  const error = buildRejection('invalid_input');

  await expect(upsertDose(() => Promise.reject(error))).rejects.toBe(error);
});
