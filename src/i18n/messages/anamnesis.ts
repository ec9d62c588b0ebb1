export const anamnesis = {};

export const anamnesisErrors = {
  anamnesis_submitted: {
    en: "This form was already submitted and can't be changed.",
    pt: 'Este questionário já foi enviado e não pode ser alterado.',
    es: 'Este cuestionario ya se envió y no se puede modificar.',
  },
  answer_required: {
    en: 'Answer this question',
    pt: 'Responda a esta pergunta',
    es: 'Responde a esta pregunta',
  },
};
