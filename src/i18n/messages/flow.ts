export const flow = {};

export const flowErrors = {};
