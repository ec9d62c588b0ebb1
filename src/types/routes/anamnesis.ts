export type AnamnesisRoutes = {
  Anamnesis: {responseId: string};
  MyAnamneses: undefined;
};
