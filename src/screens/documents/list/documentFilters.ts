import type {DocumentRead} from '../../../api/generated/api.schemas';
import {normalizeText} from '../../../utils/text';

export const DOCUMENT_TABS = [
  'procedure',
  'prescription',
  'evaluation',
  'contract',
  'consent',
] as const;

export type DocumentTab = (typeof DOCUMENT_TABS)[number];

const getTab = ({type}: DocumentRead): DocumentTab =>
  type === 'quote' ? 'contract' : type;

export const isAwaitingSignature = ({status}: DocumentRead): boolean =>
  status === 'pending_signature';

/** Returns the documents of `tab`, with those that await a signature first. */
export const listTabDocuments = (
  documents: DocumentRead[],
  tab: DocumentTab,
): DocumentRead[] => {
  const tabDocuments = documents.filter(document => getTab(document) === tab);
  return [
    ...tabDocuments.filter(isAwaitingSignature),
    ...tabDocuments.filter(document => !isAwaitingSignature(document)),
  ];
};

/** Returns the tab of the latest document that awaits a signature, or else of the latest one. */
export const getDefaultTab = (documents: DocumentRead[]): DocumentTab => {
  const document = documents.find(isAwaitingSignature) ?? documents[0];
  return document ? getTab(document) : DOCUMENT_TABS[0];
};

const getSearchableText = (document: DocumentRead): string =>
  normalizeText(
    [
      document.title,
      document.authorName,
      document.body,
      ...(document.medicines ?? []).map(({name}) => name),
    ].join(' '),
  );

/** Ignores accents, letter case and word order. */
export const searchDocuments = (
  documents: DocumentRead[],
  searchText: string,
): DocumentRead[] => {
  const words = normalizeText(searchText).split(/\s+/);
  return documents.filter(document => {
    const text = getSearchableText(document);
    return words.every(word => text.includes(word));
  });
};
