import type {DocumentType} from '../../api/generated/api.schemas';
import type {IconName} from '../../types/icons';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  procedure: 'medical-bag',
  prescription: 'pill',
  evaluation: 'clipboard-pulse-outline',
  contract: 'file-sign',
  consent: 'shield-check-outline',
  quote: 'receipt-text-outline',
};
