export const patients = {
  search: {
    en: 'Name, phone or CPF',
    pt: 'Nome, telefone ou CPF',
    es: 'Nombre, teléfono o CPF',
  },
  choose: {
    en: 'Choose a patient',
    pt: 'Escolha o paciente',
    es: 'Elige un paciente',
  },
  new: {en: 'New patient', pt: 'Novo paciente', es: 'Nuevo paciente'},
  register: {
    en: 'Register patient',
    pt: 'Cadastrar paciente',
    es: 'Registrar paciente',
  },
  registered: {
    en: 'Patient registered',
    pt: 'Paciente cadastrado',
    es: 'Paciente registrado',
  },
  edit: {en: 'Edit patient', pt: 'Editar cadastro', es: 'Editar paciente'},
  saved: {
    en: 'Changes saved',
    pt: 'Alterações salvas',
    es: 'Cambios guardados',
  },
  tab: {
    active: {en: 'Active', pt: 'Ativos', es: 'Activos'},
    archived: {en: 'Archived', pt: 'Arquivados', es: 'Archivados'},
  },
  empty: {
    active: {
      title: {
        en: 'No patients yet',
        pt: 'Nenhum paciente ainda',
        es: 'Aún no hay pacientes',
      },
      message: {
        en: 'Register the first one, or ask a manager to import your spreadsheet.',
        pt: 'Cadastre o primeiro ou peça a um gerente para importar a sua planilha.',
        es: 'Registra el primero o pide a un gerente que importe tu hoja de cálculo.',
      },
    },
    archived: {
      title: {
        en: 'No archived patients',
        pt: 'Nenhum paciente arquivado',
        es: 'No hay pacientes archivados',
      },
      message: {
        en: 'Patients you archive stay here, with their whole record.',
        pt: 'Os pacientes arquivados ficam aqui, com o prontuário completo.',
        es: 'Los pacientes que archives quedan aquí, con toda su historia clínica.',
      },
    },
    search: {
      title: {
        en: 'No patient found',
        pt: 'Nenhum paciente encontrado',
        es: 'Sin resultados',
      },
      message: {
        en: 'Check the spelling of the name, or try part of the phone or the CPF.',
        pt: 'Confira a grafia ou tente parte do telefone ou do CPF.',
        es: 'Revisa el nombre o prueba con parte del teléfono o del CPF.',
      },
    },
  },
  moreMatches: {
    en: 'Keep typing to find other patients.',
    pt: 'Continue digitando para encontrar outros pacientes.',
    es: 'Sigue escribiendo para encontrar otros pacientes.',
  },
  alerts: {
    en: 'Clinical alerts: {{alerts}}',
    pt: 'Alertas clínicos: {{alerts}}',
    es: 'Alertas clínicas: {{alerts}}',
  },
  hasAlerts: {en: 'Alert', pt: 'Alerta', es: 'Alerta'},
  isArchived: {en: 'Archived', pt: 'Arquivado', es: 'Archivado'},
  age_zero: {en: 'Under 1 year', pt: 'Menos de 1 ano', es: 'Menos de 1 año'},
  age_one: {en: '{{count}} year', pt: '{{count}} ano', es: '{{count}} año'},
  age_other: {
    en: '{{count}} years',
    pt: '{{count}} anos',
    es: '{{count}} años',
  },
  form: {
    hint: {
      en: "Only the name is required. Registering doesn't create a login.",
      pt: 'Só o nome é obrigatório. O cadastro não cria um acesso ao app.',
      es: 'Solo el nombre es obligatorio. El registro no crea un acceso a la app.',
    },
    name: {en: 'Full name', pt: 'Nome completo', es: 'Nombre completo'},
    phone: {en: 'Phone', pt: 'Telefone', es: 'Teléfono'},
    birthDate: {
      en: 'Date of birth',
      pt: 'Data de nascimento',
      es: 'Fecha de nacimiento',
    },
    birthDateFormat: {en: 'DD/MM/YYYY', pt: 'DD/MM/AAAA', es: 'DD/MM/AAAA'},
    invalidBirthDate: {
      en: 'Type the day, month and year, such as 25/03/1984',
      pt: 'Digite dia, mês e ano, como 25/03/1984',
      es: 'Escribe día, mes y año, como 25/03/1984',
    },
    taxId: {en: 'CPF', pt: 'CPF', es: 'CPF'},
    email: {en: 'E-mail', pt: 'E-mail', es: 'Correo electrónico'},
  },
  duplicates: {
    title: {
      en: 'Already registered?',
      pt: 'Já tem cadastro?',
      es: '¿Ya está registrado?',
    },
    message: {
      en: 'If this is the same person, tap their name to keep one record.',
      pt: 'Se for a mesma pessoa, toque no nome para manter um só prontuário.',
      es: 'Si es la misma persona, toca su nombre para mantener una sola historia clínica.',
    },
    confirm: {
      en: 'Register as a different person',
      pt: 'Cadastrar como outra pessoa',
      es: 'Registrar como otra persona',
    },
  },
};

export const patientsErrors = {
  cpf_in_use: {
    en: 'Another patient already has this CPF.',
    pt: 'Já existe um paciente com este CPF.',
    es: 'Ya existe un paciente con este CPF.',
  },
  birth_date_in_future: {
    en: "The date of birth can't be in the future.",
    pt: 'A data de nascimento não pode estar no futuro.',
    es: 'La fecha de nacimiento no puede ser futura.',
  },
  invalid_patient_email: {
    en: 'Type an e-mail such as name@example.com.',
    pt: 'Digite um e-mail como nome@exemplo.com.',
    es: 'Escribe un correo como nombre@ejemplo.com.',
  },
};
