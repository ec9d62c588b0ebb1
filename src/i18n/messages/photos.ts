export const photos = {};

export const photosErrors = {};
