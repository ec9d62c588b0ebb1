export const anamnesis = {};

export const anamnesisErrors = {};
