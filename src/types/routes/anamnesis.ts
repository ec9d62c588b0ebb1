export type AnamnesisRoutes = {
  Anamnesis: {responseId: string};
};
