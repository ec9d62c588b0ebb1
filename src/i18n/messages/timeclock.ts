export const timeclock = {};

export const timeclockErrors = {};
