export const documents = {};

export const documentsErrors = {};
