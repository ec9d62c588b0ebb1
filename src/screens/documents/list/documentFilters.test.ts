import type {DocumentRead} from '../../../api/generated/api.schemas';
import {
  getDefaultTab,
  listTabDocuments,
  searchDocuments,
} from './documentFilters';

const buildDocument = (fields: Partial<DocumentRead>) =>
  ({
    status: 'released',
    title: '',
    body: '',
    authorName: '',
    ...fields,
  }) as DocumentRead;

const evaluation = buildDocument({
  type: 'evaluation',
  title: 'Avaliação inicial',
});
const quote = buildDocument({type: 'quote'});
const pendingContract = buildDocument({
  type: 'contract',
  status: 'pending_signature',
});
const prescription = buildDocument({
  type: 'prescription',
  medicines: [{name: 'Amoxicilina', dose: '500 mg', directions: '8/8 h'}],
});

it('opens on the tab that awaits a signature', () => {
  expect(getDefaultTab([evaluation, pendingContract])).toBe('contract');
});

it('opens on the latest document if none awaits a signature', () => {
  expect(getDefaultTab([evaluation, prescription])).toBe('evaluation');
});

it('lists quotes with the contracts, after those that await a signature', () => {
  expect(
    listTabDocuments([quote, evaluation, pendingContract], 'contract'),
  ).toEqual([pendingContract, quote]);
});

it('ignores accents, case and word order in a search', () => {
  expect(searchDocuments([evaluation, quote], ' INICIAL avaliacao')).toEqual([
    evaluation,
  ]);
});

it('finds a prescription by its medicine', () => {
  expect(searchDocuments([evaluation, prescription], 'amoxi')).toEqual([
    prescription,
  ]);
});
