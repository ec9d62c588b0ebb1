import type {Member} from './clinic';

export const CONTRACT_TEXT = 'The clinic will provide fixed braces.';

/** Releases a contract with an issuer, or the document that `fields` describes. */
export const releaseDocument = async (
  {api}: Member,
  {patientId}: Member,
  fields: object = {},
) => {
  const issuers = await api.get('/issuers');
  const draft = await api.post('/documents', {
    patientId,
    type: 'contract',
    title: 'Orthodontic treatment',
    body: `# 1. Treatment\n${CONTRACT_TEXT}`,
    issuerId: issuers.items[0].id,
    ...fields,
  });
  return api.post(`/documents/${draft.id}/release`);
};
