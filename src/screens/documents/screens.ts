import type {FeatureScreens} from '../../types/navigation';
import IssueDocumentScreen from './issuing/IssueDocumentScreen';
import MyDocumentsScreen from './list/MyDocumentsScreen';
import PendingSignaturesScreen from './list/PendingSignaturesScreen';
import ClinicalNoteScreen from './notes/ClinicalNoteScreen';
import PdfScreen from './pdf/PdfScreen';
import SignatureConfirmationScreen from './signing/SignatureConfirmationScreen';
import SignaturePadScreen from './signing/SignaturePadScreen';
import DocumentScreen from './viewer/DocumentScreen';

const sharedScreens = {
  Document: DocumentScreen,
  Pdf: PdfScreen,
  SignaturePad: SignaturePadScreen,
  SignatureConfirmation: SignatureConfirmationScreen,
};

export const documentsScreens: FeatureScreens = {
  patient: {...sharedScreens, MyDocuments: MyDocumentsScreen},
  staff: {
    ...sharedScreens,
    ClinicalNoteForm: ClinicalNoteScreen,
    IssueDocument: IssueDocumentScreen,
    PendingSignatures: PendingSignaturesScreen,
  },
};
