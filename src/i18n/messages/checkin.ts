export const checkin = {};

export const checkinErrors = {};
