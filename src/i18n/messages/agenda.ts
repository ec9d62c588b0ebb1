export const agenda = {};

export const agendaErrors = {};
