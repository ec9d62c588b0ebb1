import {documentActions} from './documentActions';
import {documentLists} from './documentLists';
import {documentNotes} from './documentNotes';
import {documentSigning} from './documentSigning';
import {documentViewer} from './documentViewer';

export const documents = {
  ...documentActions,
  ...documentLists,
  ...documentNotes,
  ...documentSigning,
  ...documentViewer,
  document: {en: 'Document', pt: 'Documento', es: 'Documento'},
  add: {
    en: 'Add a document',
    pt: 'Adicionar documento',
    es: 'Agregar documento',
  },
  type: {
    procedure: {en: 'Procedure', pt: 'Procedimento', es: 'Procedimiento'},
    prescription: {en: 'Prescription', pt: 'Receita', es: 'Receta'},
    evaluation: {en: 'Evaluation', pt: 'Avaliação', es: 'Evaluación'},
    contract: {en: 'Contract', pt: 'Contrato', es: 'Contrato'},
    consent: {en: 'Consent', pt: 'Consentimento', es: 'Consentimiento'},
    quote: {en: 'Quote', pt: 'Orçamento', es: 'Presupuesto'},
  },
  new: {
    procedure: {
      en: 'New procedure note',
      pt: 'Novo procedimento',
      es: 'Nuevo procedimiento',
    },
    prescription: {
      en: 'New prescription',
      pt: 'Nova receita',
      es: 'Nueva receta',
    },
    evaluation: {
      en: 'New evaluation',
      pt: 'Nova avaliação',
      es: 'Nueva evaluación',
    },
    contract: {en: 'New contract', pt: 'Novo contrato', es: 'Nuevo contrato'},
    consent: {
      en: 'New consent',
      pt: 'Novo consentimento',
      es: 'Nuevo consentimiento',
    },
  },
  status: {
    draft: {en: 'Draft', pt: 'Rascunho', es: 'Borrador'},
    released: {en: 'Released', pt: 'Liberado', es: 'Entregado'},
    pending_signature: {
      en: 'Awaiting signature',
      pt: 'Aguarda assinatura',
      es: 'Firma pendiente',
    },
    awaitingUser: {
      en: 'Waiting for your signature',
      pt: 'Aguarda sua assinatura',
      es: 'Falta tu firma',
    },
    awaitingAnswer: {
      en: 'Awaiting an answer',
      pt: 'Aguarda resposta',
      es: 'Respuesta pendiente',
    },
    signed: {en: 'Signed', pt: 'Assinado', es: 'Firmado'},
    accepted: {en: 'Accepted', pt: 'Aceito', es: 'Aceptado'},
    withdrawn: {en: 'Withdrawn', pt: 'Retirado', es: 'Retirado'},
  },
};

export const documentsErrors = {
  prescriber_required: {
    en: 'Only a professional can write a prescription.',
    pt: 'Somente um profissional pode emitir receitas.',
    es: 'Solo un profesional puede emitir recetas.',
  },
  not_document_author: {
    en: 'Only the author can change or release this draft.',
    pt: 'Somente o autor pode alterar ou liberar este rascunho.',
    es: 'Solo el autor puede modificar o entregar este borrador.',
  },
  document_frozen: {
    en: 'This document was released or signed, and can no longer be changed.',
    pt: 'Este documento já foi liberado ou assinado e não pode mais ser alterado.',
    es: 'Este documento ya se entregó o se firmó y no se puede modificar.',
  },
  document_withdrawn: {
    en: 'The clinic withdrew this document.',
    pt: 'A clínica retirou este documento.',
    es: 'La clínica retiró este documento.',
  },
  document_not_withdrawable: {
    en: 'The patient has already signed or accepted this document.',
    pt: 'O paciente já assinou ou aceitou este documento.',
    es: 'El paciente ya firmó o aceptó este documento.',
  },
  document_not_signable: {
    en: 'This document no longer needs your signature.',
    pt: 'Este documento não precisa mais da sua assinatura.',
    es: 'Este documento ya no necesita tu firma.',
  },
  issuer_required: {
    en: "Choose the contract's issuer first.",
    pt: 'Escolha primeiro o emitente do contrato.',
    es: 'Elige primero el emisor del contrato.',
  },
  document_values_missing: {
    en: 'Some details that this document needs are still missing.',
    pt: 'Ainda faltam dados para preencher este documento.',
    es: 'Aún faltan datos para completar este documento.',
  },
  unknown_placeholder: {
    en: "{{placeholder}} can't be used in this template.",
    pt: '{{placeholder}} não pode ser usado neste modelo.',
    es: '{{placeholder}} no se puede usar en esta plantilla.',
  },
  signature_location_required: {
    en: 'Your location is required to sign for the clinic.',
    pt: 'Sua localização é obrigatória para assinar pela clínica.',
    es: 'Tu ubicación es obligatoria para firmar por la clínica.',
  },
  signature_blank: {
    en: 'That is too small to be a signature. Draw your full signature.',
    pt: 'O traço é pequeno demais. Desenhe sua assinatura completa.',
    es: 'El trazo es demasiado pequeño. Dibuja tu firma completa.',
  },
  signature_image_invalid: {
    en: "The signature didn't arrive whole. Send it again.",
    pt: 'A assinatura não chegou inteira. Envie de novo.',
    es: 'La firma no llegó completa. Envíala de nuevo.',
  },
  guardian_required: {
    en: 'Under {{age}}, a parent or guardian does this for you.',
    pt: 'Para menores de {{age}} anos, isso é feito pelo responsável.',
    es: 'Para menores de {{age}} años, esto lo hace su madre, padre o tutor.',
  },
};
