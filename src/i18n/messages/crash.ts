export const crash = {
  title: {
    en: 'Prontia ran into a problem',
    pt: 'O Prontia encontrou um problema',
    es: 'Prontia tuvo un problema',
  },
  message: {
    en: 'What you already sent to the clinic is safe. Restart the app to continue.',
    pt: 'O que você já enviou à clínica está salvo. Reinicie o app para continuar.',
    es: 'Lo que ya enviaste a la clínica está guardado. Reinicia la app para continuar.',
  },
  restart: {en: 'Restart', pt: 'Reiniciar', es: 'Reiniciar'},
};
