export const photos = {
  myPhotos: {en: 'My photos', pt: 'Minhas fotos', es: 'Mis fotos'},
  add: {en: 'Add photos', pt: 'Adicionar fotos', es: 'Agregar fotos'},
  shared: {en: 'Shared', pt: 'Compartilhada', es: 'Compartida'},
  private: {en: 'Staff only', pt: 'Só a equipe', es: 'Solo el equipo'},
  pickFailed: {
    en: "We couldn't open that photo. Try another one.",
    pt: 'Não foi possível abrir essa foto. Tente outra.',
    es: 'No pudimos abrir esa foto. Prueba con otra.',
  },
  label: {
    before: {en: 'Before', pt: 'Antes', es: 'Antes'},
    after: {en: 'After', pt: 'Depois', es: 'Después'},
    xray: {en: 'X-ray', pt: 'Raio X', es: 'Rayos X'},
    exam: {en: 'Exam', pt: 'Exame', es: 'Examen'},
  },
  empty: {
    title: {
      en: 'No photos yet',
      pt: 'Nenhuma foto ainda',
      es: 'Aún no hay fotos',
    },
    staff: {
      en: 'Add photos, X-rays and exams. Only staff see them until you share them.',
      pt: 'Adicione fotos, radiografias e exames. Só a equipe vê até você compartilhar.',
      es: 'Agrega fotos, radiografías y exámenes. Solo los ve el equipo hasta que los compartas.',
    },
    patient: {
      en: 'Photos and exams that the clinic shares with you appear here.',
      pt: 'As fotos e os exames que a clínica compartilhar com você aparecem aqui.',
      es: 'Aquí aparecen las fotos y los exámenes que la clínica comparta contigo.',
    },
  },
  source: {
    camera: {
      action: {en: 'Take a photo', pt: 'Tirar foto', es: 'Tomar una foto'},
      deniedTitle: {
        en: 'Camera access is off',
        pt: 'O acesso à câmera está desativado',
        es: 'El acceso a la cámara está desactivado',
      },
      deniedMessage: {
        en: 'Allow Prontia to use the camera to take photos for the record.',
        pt: 'Permita que o Prontia use a câmera para tirar fotos para o prontuário.',
        es: 'Permite que Prontia use la cámara para tomar fotos para la historia clínica.',
      },
    },
    library: {
      action: {
        en: 'Choose from library',
        pt: 'Escolher da galeria',
        es: 'Elegir de la galería',
      },
      deniedTitle: {
        en: 'Photo access is off',
        pt: 'O acesso às fotos está desativado',
        es: 'El acceso a las fotos está desactivado',
      },
      deniedMessage: {
        en: 'Allow Prontia to read your photos to add them to the record.',
        pt: 'Permita que o Prontia acesse suas fotos para adicioná-las ao prontuário.',
        es: 'Permite que Prontia acceda a tus fotos para agregarlas a la historia clínica.',
      },
    },
  },
  form: {
    label: {en: 'Label', pt: 'Tipo', es: 'Tipo'},
    audience: {en: 'Who can see', pt: 'Quem pode ver', es: 'Quién puede ver'},
    staffAndPatient: {
      en: 'Staff and patient',
      pt: 'Equipe e paciente',
      es: 'Equipo y paciente',
    },
  },
  upload: {
    title: {
      en: 'Photo {{number}}',
      pt: 'Foto {{number}}',
      es: 'Foto {{number}}',
    },
    remove: {
      en: 'Remove {{title}}',
      pt: 'Remover {{title}}',
      es: 'Quitar {{title}}',
    },
    submit_one: {en: 'Upload photo', pt: 'Enviar foto', es: 'Subir foto'},
    submit_other: {
      en: 'Upload {{count}} photos',
      pt: 'Enviar {{count}} fotos',
      es: 'Subir {{count}} fotos',
    },
    added_one: {en: 'Photo added', pt: 'Foto adicionada', es: 'Foto agregada'},
    added_other: {
      en: '{{count}} photos added',
      pt: '{{count}} fotos adicionadas',
      es: '{{count}} fotos agregadas',
    },
    status: {
      waiting: {
        en: 'Ready to upload',
        pt: 'Pronta para enviar',
        es: 'Lista para subir',
      },
      uploading: {
        en: 'Uploading… {{percentage}}%',
        pt: 'Enviando… {{percentage}}%',
        es: 'Subiendo… {{percentage}} %',
      },
      uploaded: {en: 'Uploaded', pt: 'Enviada', es: 'Subida'},
      failed: {
        en: 'Not uploaded. {{reason}}',
        pt: 'Não enviada. {{reason}}',
        es: 'No se subió. {{reason}}',
      },
    },
  },
  viewer: {
    title: {en: 'Photo', pt: 'Foto', es: 'Foto'},
    position: {
      en: 'Photo {{number}} of {{total}}',
      pt: 'Foto {{number}} de {{total}}',
      es: 'Foto {{number}} de {{total}}',
    },
    menu: {
      en: 'Photo options',
      pt: 'Opções da foto',
      es: 'Opciones de la foto',
    },
    previous: {en: 'Previous photo', pt: 'Foto anterior', es: 'Foto anterior'},
    next: {en: 'Next photo', pt: 'Próxima foto', es: 'Foto siguiente'},
    zoomIn: {en: 'Zoom in', pt: 'Ampliar', es: 'Ampliar'},
    zoomOut: {en: 'Zoom out', pt: 'Reduzir', es: 'Reducir'},
  },
  comparison: {
    open: {
      en: 'Compare before and after',
      pt: 'Comparar antes e depois',
      es: 'Comparar antes y después',
    },
    title: {
      en: 'Before and after',
      pt: 'Antes e depois',
      es: 'Antes y después',
    },
    empty: {
      en: 'Nothing to compare yet',
      pt: 'Nada para comparar ainda',
      es: 'Aún no hay nada que comparar',
    },
    emptyHint: {
      en: 'A comparison needs one photo labelled Before and one labelled After.',
      pt: 'A comparação precisa de uma foto do tipo Antes e outra do tipo Depois.',
      es: 'La comparación necesita una foto de tipo Antes y otra de tipo Después.',
    },
  },
  share: {
    action: {
      en: 'Share with patient',
      pt: 'Compartilhar com o paciente',
      es: 'Compartir con el paciente',
    },
    success: {
      en: 'The patient can now see this photo',
      pt: 'O paciente já pode ver esta foto',
      es: 'El paciente ya puede ver esta foto',
    },
  },
  unshare: {
    action: {
      en: 'Stop sharing',
      pt: 'Parar de compartilhar',
      es: 'Dejar de compartir',
    },
    success: {
      en: 'Only staff can see this photo now',
      pt: 'Agora só a equipe vê esta foto',
      es: 'Ahora solo el equipo ve esta foto',
    },
  },
  edit: {
    action: {en: 'Edit details', pt: 'Editar detalhes', es: 'Editar detalles'},
    success: {
      en: 'Photo updated',
      pt: 'Foto atualizada',
      es: 'Foto actualizada',
    },
  },
  delete: {
    action: {en: 'Delete photo', pt: 'Excluir foto', es: 'Eliminar foto'},
    title: {
      en: 'Delete this photo?',
      pt: 'Excluir esta foto?',
      es: '¿Eliminar esta foto?',
    },
    message: {
      en: "It leaves the patient's record and can't be recovered.",
      pt: 'Ela sai do prontuário e não poderá ser recuperada.',
      es: 'Se quita de la historia clínica y no se podrá recuperar.',
    },
    success: {en: 'Photo deleted', pt: 'Foto excluída', es: 'Foto eliminada'},
  },
};

export const photosErrors = {
  attachment_unsupported: {
    en: "This file isn't a JPEG, PNG or WebP image.",
    pt: 'Este arquivo não é uma imagem JPEG, PNG ou WebP.',
    es: 'Este archivo no es una imagen JPEG, PNG o WebP.',
  },
  attachment_too_many_pixels: {
    en: 'This image is too large. The limit is {{megapixels}} megapixels.',
    pt: 'Esta imagem é grande demais. O limite é de {{megapixels}} megapixels.',
    es: 'Esta imagen es demasiado grande. El límite es de {{megapixels}} megapíxeles.',
  },
};
