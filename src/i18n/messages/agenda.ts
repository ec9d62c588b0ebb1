export const agenda = {
  newAppointment: {
    en: 'New appointment',
    pt: 'Nova consulta',
    es: 'Nueva cita',
  },
  walkIn: {en: 'Walk-in', pt: 'Encaixe', es: 'Sin cita previa'},
};

export const agendaErrors = {
  appointment_notes_conflict: {
    en: 'Someone else changed these notes. Your text is still here.',
    pt: 'Outra pessoa alterou estas observações. Seu texto continua aqui.',
    es: 'Otra persona cambió estas notas. Tu texto sigue aquí.',
  },
};
