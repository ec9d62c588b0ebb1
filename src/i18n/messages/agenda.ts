import {appointmentDetail} from './appointmentDetail';

export const agenda = {
  mode: {
    day: {en: 'Day', pt: 'Dia', es: 'Día'},
    week: {en: 'Week', pt: 'Semana', es: 'Semana'},
  },
  goToDate: {en: 'Go to date', pt: 'Ir para a data', es: 'Ir a la fecha'},
  goToToday: {en: 'Go to today', pt: 'Ir para hoje', es: 'Ir a hoy'},
  previousWeek: {
    en: 'Previous week',
    pt: 'Semana anterior',
    es: 'Semana anterior',
  },
  nextWeek: {en: 'Next week', pt: 'Próxima semana', es: 'Semana siguiente'},
  weekOf: {
    en: '{{name}}, see the week',
    pt: '{{name}}, ver a semana',
    es: '{{name}}, ver la semana',
  },
  empty: {en: 'No appointments.', pt: 'Nenhuma consulta.', es: 'No hay citas.'},
  emptyHint: {
    en: 'Tap a time to book.',
    pt: 'Toque em um horário para agendar.',
    es: 'Toca un horario para reservar.',
  },
  noProfessionals: {
    en: 'No one to book yet',
    pt: 'Ainda não há com quem agendar',
    es: 'Aún no hay con quién reservar',
  },
  noProfessionalsHint: {
    en: 'Ask a manager to add professionals and their services in the admin console.',
    pt: 'Peça à gerência para cadastrar os profissionais e seus serviços no painel de administração.',
    es: 'Pide a la gerencia que agregue a los profesionales y sus servicios en el panel de administración.',
  },
  add: {
    en: 'Add to agenda',
    pt: 'Adicionar à agenda',
    es: 'Agregar a la agenda',
  },
  newAppointment: {
    en: 'New appointment',
    pt: 'Nova consulta',
    es: 'Nueva cita',
  },
  walkIn: {en: 'Walk-in', pt: 'Encaixe', es: 'Sin cita previa'},
  reason: {en: 'Reason', pt: 'Motivo', es: 'Motivo'},
  filter: {
    title: {en: 'Filter agenda', pt: 'Filtrar agenda', es: 'Filtrar agenda'},
    everyone: {en: 'Everyone', pt: 'Todos', es: 'Todos'},
    cancelled: {
      en: 'Cancelled appointments',
      pt: 'Consultas canceladas',
      es: 'Citas canceladas',
    },
    hide: {en: 'Hide', pt: 'Ocultar', es: 'Ocultar'},
    show: {en: 'Show', pt: 'Mostrar', es: 'Mostrar'},
  },
  queue: {
    title: {en: 'Waiting room', pt: 'Sala de espera', es: 'Sala de espera'},
    waiting: {
      en: '{{total}} waiting',
      pt: '{{total}} aguardando',
      es: '{{total}} en espera',
    },
    longest: {
      en: '· longest {{minutes}} min',
      pt: '· há até {{minutes}} min',
      es: '· máximo {{minutes}} min',
    },
    order: {
      en: 'By appointment time, with how long each has waited.',
      pt: 'Por horário da consulta, com o tempo de espera.',
      es: 'Por hora de la cita, con el tiempo de espera.',
    },
    empty: {
      en: 'Nobody is waiting now.',
      pt: 'Ninguém está aguardando agora.',
      es: 'Nadie está esperando ahora.',
    },
  },
  form: {
    choosePatient: {
      en: 'Choose a patient',
      pt: 'Escolha um paciente',
      es: 'Elige un paciente',
    },
    when: {en: 'When', pt: 'Quando', es: 'Cuándo'},
    setTime: {en: 'Set a time', pt: 'Com horário', es: 'Con hora'},
    date: {en: 'Date', pt: 'Data', es: 'Fecha'},
    time: {en: 'Time', pt: 'Horário', es: 'Hora'},
    duration: {en: 'Duration', pt: 'Duração', es: 'Duración'},
    freeTimes: {en: 'Free times', pt: 'Horários livres', es: 'Horarios libres'},
    nextFreeDate: {
      en: 'Nothing is free on this date. These times are on {{date}}.',
      pt: 'Não há horário livre nesta data. Estes são de {{date}}.',
      es: 'No hay horarios libres en esta fecha. Estos son del {{date}}.',
    },
    noFreeTimes: {
      en: 'Nothing is free in the next weeks. Try a shorter duration or another professional.',
      pt: 'Não há horário livre nas próximas semanas. Tente uma duração menor ou outro profissional.',
      es: 'No hay horarios libres en las próximas semanas. Prueba una duración menor u otro profesional.',
    },
    overlap: {
      en: 'The professional has another appointment at this time.',
      pt: 'O profissional já tem outra consulta neste horário.',
      es: 'El profesional ya tiene otra cita a esta hora.',
    },
    booked: {
      en: 'Booked for {{date}}',
      pt: 'Consulta agendada para {{date}}',
      es: 'Cita reservada para el {{date}}',
    },
    busy: {
      en: 'Booked {{start}}–{{end}}',
      pt: 'Consulta das {{start}} às {{end}}',
      es: 'Cita de {{start}} a {{end}}',
    },
    walkInHint: {
      en: 'The visit starts now, with the patient already checked in.',
      pt: 'A consulta começa agora, com o check-in já feito.',
      es: 'La cita empieza ahora, con la llegada ya registrada.',
    },
    walkInOverlap: {
      en: 'This would overlap another appointment. Try another professional, a shorter duration or a set time.',
      pt: 'O encaixe coincide com outra consulta. Tente outro profissional, uma duração menor ou um horário marcado.',
      es: 'Coincide con otra cita. Prueba otro profesional, una duración menor o una hora fija.',
    },
    addWalkIn: {
      en: 'Add to waiting room',
      pt: 'Colocar na sala de espera',
      es: 'Pasar a la sala de espera',
    },
    walkInAdded: {
      en: '{{name}} is in the waiting room',
      pt: '{{name}} está na sala de espera',
      es: '{{name}} está en la sala de espera',
    },
  },
  outsideHours: {
    title: {
      en: 'Book outside working hours?',
      pt: 'Agendar fora do expediente?',
      es: '¿Reservar fuera del horario?',
    },
    confirm: {
      en: 'Book anyway',
      pt: 'Agendar mesmo assim',
      es: 'Reservar de todos modos',
    },
  },
  move: {
    title: {
      en: 'Move appointment',
      pt: 'Remarcar consulta',
      es: 'Reprogramar cita',
    },
    question: {
      en: "Move {{name}}'s appointment?",
      pt: 'Remarcar a consulta de {{name}}?',
      es: '¿Reprogramar la cita de {{name}}?',
    },
    consequence: {
      en: 'A patient who uses the app is notified.',
      pt: 'Se o paciente usa o app, ele recebe um aviso.',
      es: 'Si el paciente usa la app, recibe un aviso.',
    },
    from: {en: 'From', pt: 'De', es: 'De'},
    to: {en: 'To', pt: 'Para', es: 'A'},
    done: {
      en: 'Appointment moved',
      pt: 'Consulta remarcada',
      es: 'Cita reprogramada',
    },
  },
  block: {
    title: {en: 'Block time', pt: 'Bloquear horário', es: 'Bloquear horario'},
    label: {en: 'Blocked', pt: 'Bloqueado', es: 'Bloqueado'},
    reasonHint: {
      en: 'Such as lunch, a meeting or a holiday.',
      pt: 'Como almoço, reunião ou feriado.',
      es: 'Por ejemplo, almuerzo, reunión o feriado.',
    },
    partOfDay: {en: 'Part of a day', pt: 'Parte do dia', es: 'Parte del día'},
    wholeDays: {en: 'Whole days', pt: 'Dias inteiros', es: 'Días enteros'},
    firstDay: {en: 'First day', pt: 'Primeiro dia', es: 'Primer día'},
    lastDay: {en: 'Last day', pt: 'Último dia', es: 'Último día'},
    startTime: {en: 'Starts', pt: 'Início', es: 'Inicio'},
    endTime: {en: 'Ends', pt: 'Término', es: 'Fin'},
    endBeforeStart: {
      en: 'The block must end after it starts',
      pt: 'O bloqueio deve terminar depois do início',
      es: 'El bloqueo debe terminar después del inicio',
    },
    created: {
      en: 'Time blocked',
      pt: 'Horário bloqueado',
      es: 'Horario bloqueado',
    },
    affected_one: {
      en: '{{count}} appointment is in this period',
      pt: '{{count}} consulta está neste período',
      es: 'Hay {{count}} cita en este período',
    },
    affected_other: {
      en: '{{count}} appointments are in this period',
      pt: '{{count}} consultas estão neste período',
      es: 'Hay {{count}} citas en este período',
    },
    affectedHint: {
      en: 'Nothing was cancelled. Open an appointment to move or cancel it.',
      pt: 'Nada foi cancelado. Abra a consulta para remarcar ou cancelar.',
      es: 'No se canceló nada. Abre la cita para reprogramarla o cancelarla.',
    },
    remove: {en: 'Remove block', pt: 'Remover bloqueio', es: 'Quitar bloqueo'},
    keep: {en: 'Keep block', pt: 'Manter bloqueio', es: 'Mantener bloqueo'},
    removeHint: {
      en: 'If you remove this block, its time can be booked again.',
      pt: 'Se você remover este bloqueio, o horário volta a ficar disponível.',
      es: 'Si quitas este bloqueo, el horario vuelve a estar disponible.',
    },
    removed: {
      en: 'Block removed',
      pt: 'Bloqueio removido',
      es: 'Bloqueo eliminado',
    },
  },
  ...appointmentDetail,
};

export const agendaErrors = {
  appointment_notes_conflict: {
    en: 'Someone else changed these notes. Your text is still here.',
    pt: 'Outra pessoa alterou estas observações. Seu texto continua aqui.',
    es: 'Otra persona cambió estas notas. Tu texto sigue aquí.',
  },
};
