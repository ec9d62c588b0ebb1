import type {PatientReference} from '../patients';

export type DocumentsRoutes = {
  MyDocuments: undefined;
  Document: {documentId: string};
  SignaturePad: {documentId: string};
  SignatureConfirmation: {documentId: string};
  /** Downloads and shows the PDF at an API `path`. */
  Pdf: {path: string; title: string};
  ClinicalNoteForm: {
    patient: PatientReference;
    type: 'evaluation' | 'procedure' | 'prescription';
    documentId?: string;
  };
  /** With `planId`, the contract is filled with that plan's items and total. */
  IssueDocument: {
    type: 'contract' | 'consent';
    patient?: PatientReference;
    planId?: string;
  };
  PendingSignatures: undefined;
};
