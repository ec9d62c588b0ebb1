export const family = {
  self: {en: 'You', pt: 'Você', es: 'Tú'},
  relationship: {
    child: {en: 'Your child', pt: 'Filho(a)', es: 'Hijo(a)'},
    parent: {en: 'Your parent', pt: 'Pai ou mãe', es: 'Padre o madre'},
    spouse: {en: 'Your spouse', pt: 'Cônjuge', es: 'Cónyuge'},
    ward: {en: 'Your ward', pt: 'Tutelado(a)', es: 'Tutelado(a)'},
    other: {en: 'Your dependant', pt: 'Dependente', es: 'Dependiente'},
  },
  active: {en: 'On screen', pt: 'Na tela', es: 'En pantalla'},
  nothingPending: {
    en: 'Nothing pending',
    pt: 'Nada pendente',
    es: 'Nada pendiente',
  },
  hint: {
    en: 'To look after a child or another relative here, ask reception to link them to your login.',
    pt: 'Para cuidar de um filho ou outro familiar por aqui, peça à recepção para vinculá-lo ao seu login.',
    es: 'Para ocuparte aquí de un hijo u otro familiar, pide en recepción que lo vinculen a tu usuario.',
  },
  pending: {
    slotOffers: {
      en: 'Time offered',
      pt: 'Horário oferecido',
      es: 'Horario ofrecido',
    },
    documents: {en: 'To sign', pt: 'Para assinar', es: 'Por firmar'},
    anamneses: {
      en: 'Form to fill in',
      pt: 'Anamnese pendente',
      es: 'Historial pendiente',
    },
    quotes: {en: 'Quote', pt: 'Orçamento', es: 'Presupuesto'},
    overdueTitles: {en: 'Overdue', pt: 'Em atraso', es: 'Vencido'},
    recalls: {en: 'Return due', pt: 'Retorno', es: 'Control pendiente'},
  },
};
