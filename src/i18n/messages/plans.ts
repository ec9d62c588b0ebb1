export const plans = {
  title: {
    en: 'Treatment plan',
    pt: 'Plano de tratamento',
    es: 'Plan de tratamiento',
  },
  myTreatment: {en: 'My treatment', pt: 'Meu tratamento', es: 'Mi tratamiento'},
  myPhotosHint: {
    en: 'Photos and exams shared by the clinic',
    pt: 'Fotos e exames compartilhados pela clínica',
    es: 'Fotos y exámenes compartidos por la clínica',
  },
  plansAndQuotes: {
    en: 'Plans and quotes',
    pt: 'Planos e orçamentos',
    es: 'Planes y presupuestos',
  },
  thisAppointment: {
    en: 'This visit',
    pt: 'Nesta consulta',
    es: 'En esta cita',
  },
  otherAppointments: {
    en: 'Other visits',
    pt: 'Outras consultas',
    es: 'Otras citas',
  },
  new: {en: 'New plan', pt: 'Novo plano', es: 'Nuevo plan'},
  edit: {en: 'Edit plan', pt: 'Editar plano', es: 'Editar plan'},
  menu: {en: 'Plan options', pt: 'Opções do plano', es: 'Opciones del plan'},
  openRecord: {
    en: 'Open patient record',
    pt: 'Abrir prontuário',
    es: 'Abrir historia clínica',
  },
  reviewQuote: {
    en: 'Review this quote',
    pt: 'Veja este orçamento',
    es: 'Revisa este presupuesto',
  },
  total: {en: 'Total', pt: 'Total', es: 'Total'},
  items: {en: 'Procedures', pt: 'Procedimentos', es: 'Procedimientos'},
  itemCount_zero: {en: 'No items', pt: 'Nenhum item', es: 'Sin ítems'},
  itemCount_one: {
    en: '{{count}} item',
    pt: '{{count}} item',
    es: '{{count}} ítem',
  },
  itemCount_other: {
    en: '{{count}} items',
    pt: '{{count}} itens',
    es: '{{count}} ítems',
  },
  progressLabel: {en: 'Progress', pt: 'Andamento', es: 'Avance'},
  progress_one: {
    en: '{{completed}} of {{count}} done',
    pt: '{{completed}} de {{count}} feito',
    es: '{{completed}} de {{count}} hecho',
  },
  progress_other: {
    en: '{{completed}} of {{count}} done',
    pt: '{{completed}} de {{count}} feitos',
    es: '{{completed}} de {{count}} hechos',
  },
  invalidCount: {
    en: 'Type a whole number from 1 to {{maximum}}',
    pt: 'Digite um número inteiro de 1 a {{maximum}}',
    es: 'Escribe un número entero de 1 a {{maximum}}',
  },
  status: {
    draft: {en: 'Draft', pt: 'Rascunho', es: 'Borrador'},
    proposed: {en: 'Proposed', pt: 'Proposto', es: 'Propuesto'},
    approved: {en: 'Approved', pt: 'Aprovado', es: 'Aprobado'},
    in_progress: {en: 'In progress', pt: 'Em andamento', es: 'En curso'},
    done: {en: 'Done', pt: 'Concluído', es: 'Completado'},
    cancelled: {en: 'Cancelled', pt: 'Cancelado', es: 'Cancelado'},
  },
  empty: {
    title: {
      en: 'No treatment plans yet',
      pt: 'Nenhum plano de tratamento',
      es: 'Aún no hay planes de tratamiento',
    },
    staff: {
      en: "List the procedures, and send a quote to the patient's phone.",
      pt: 'Liste os procedimentos e envie o orçamento para o celular do paciente.',
      es: 'Anota los procedimientos y envía el presupuesto al teléfono del paciente.',
    },
    patient: {
      en: 'When the clinic proposes a treatment, its quote and progress appear here.',
      pt: 'Quando a clínica propuser um tratamento, o orçamento e o andamento aparecem aqui.',
      es: 'Cuando la clínica te proponga un tratamiento, aquí verás el presupuesto y el avance.',
    },
  },
  active: {
    title: {en: 'Active plans', pt: 'Planos ativos', es: 'Planes activos'},
    empty: {
      en: 'No active plans',
      pt: 'Nenhum plano ativo',
      es: 'No hay planes activos',
    },
    emptyHint: {
      en: 'A plan appears here once its quote is accepted.',
      pt: 'O plano aparece aqui quando o orçamento é aceito.',
      es: 'Un plan aparece aquí cuando se acepta su presupuesto.',
    },
  },
  appointment: {
    title: {
      en: 'Choose the visit',
      pt: 'Escolha a consulta',
      es: 'Elige la cita',
    },
    hint: {
      en: "Every plan starts from one of the patient's visits.",
      pt: 'Todo plano parte de uma consulta do paciente.',
      es: 'Todo plan parte de una cita del paciente.',
    },
  },
  teeth: {
    chart: {en: 'Tooth chart', pt: 'Odontograma', es: 'Odontograma'},
    field: {
      dental: {
        en: 'Teeth (optional)',
        pt: 'Dentes (opcional)',
        es: 'Dientes (opcional)',
      },
      medical: {
        en: 'FDI chart (optional)',
        pt: 'Diagrama FDI (opcional)',
        es: 'Diagrama FDI (opcional)',
      },
    },
    pickHint: {
      en: 'Tap a quadrant',
      pt: 'Toque num quadrante',
      es: 'Toca un cuadrante',
    },
    historyHint: {
      en: "Tap for a tooth's history",
      pt: 'Toque para ver o histórico',
      es: 'Toca para ver el historial',
    },
    noHistory: {
      en: 'Nothing is planned or recorded for this tooth.',
      pt: 'Nada planejado ou registrado para este dente.',
      es: 'No hay nada planificado ni registrado para este diente.',
    },
    list_one: {
      en: 'Tooth {{teeth}}',
      pt: 'Dente {{teeth}}',
      es: 'Diente {{teeth}}',
    },
    list_other: {
      en: 'Teeth {{teeth}}',
      pt: 'Dentes {{teeth}}',
      es: 'Dientes {{teeth}}',
    },
    name: {
      en: 'Tooth {{tooth}}, {{quadrant}} {{position}}',
      pt: 'Dente {{tooth}}, {{position}} {{quadrant}}',
      es: 'Diente {{tooth}}, {{position}} {{quadrant}}',
    },
    mark: {
      planned: {en: 'Planned', pt: 'Planejado', es: 'Planificado'},
      completed: {en: 'Done', pt: 'Feito', es: 'Hecho'},
    },
    quadrant: {
      upperRight: {
        en: 'upper right',
        pt: 'superior direito',
        es: 'superior derecho',
      },
      upperLeft: {
        en: 'upper left',
        pt: 'superior esquerdo',
        es: 'superior izquierdo',
      },
      lowerLeft: {
        en: 'lower left',
        pt: 'inferior esquerdo',
        es: 'inferior izquierdo',
      },
      lowerRight: {
        en: 'lower right',
        pt: 'inferior direito',
        es: 'inferior derecho',
      },
    },
    position: {
      centralIncisor: {
        en: 'central incisor',
        pt: 'incisivo central',
        es: 'incisivo central',
      },
      lateralIncisor: {
        en: 'lateral incisor',
        pt: 'incisivo lateral',
        es: 'incisivo lateral',
      },
      canine: {en: 'canine', pt: 'canino', es: 'canino'},
      firstPremolar: {
        en: 'first premolar',
        pt: 'primeiro pré-molar',
        es: 'primer premolar',
      },
      secondPremolar: {
        en: 'second premolar',
        pt: 'segundo pré-molar',
        es: 'segundo premolar',
      },
      firstMolar: {en: 'first molar', pt: 'primeiro molar', es: 'primer molar'},
      secondMolar: {
        en: 'second molar',
        pt: 'segundo molar',
        es: 'segundo molar',
      },
      thirdMolar: {en: 'third molar', pt: 'terceiro molar', es: 'tercer molar'},
    },
  },
  editor: {
    title: {
      en: 'Plan name (optional)',
      pt: 'Nome (opcional)',
      es: 'Nombre (opcional)',
    },
    save: {
      en: 'Save as draft',
      pt: 'Salvar como rascunho',
      es: 'Guardar como borrador',
    },
    saved: {en: 'Plan saved', pt: 'Plano salvo', es: 'Plan guardado'},
    restored: {
      en: "We kept the changes that you hadn't saved.",
      pt: 'Guardamos as alterações que você não tinha salvo.',
      es: 'Conservamos los cambios que no habías guardado.',
    },
    withdrawsQuote: {
      en: 'Saving a change withdraws the quote that the patient has.',
      pt: 'Salvar uma alteração retira o orçamento enviado ao paciente.',
      es: 'Al guardar un cambio se retira el presupuesto enviado al paciente.',
    },
    itemLimit: {
      en: 'A plan holds up to {{maximum}} items.',
      pt: 'Um plano comporta até {{maximum}} itens.',
      es: 'Un plan admite hasta {{maximum}} ítems.',
    },
  },
  item: {
    add: {en: 'Add item', pt: 'Adicionar item', es: 'Agregar ítem'},
    edit: {en: 'Edit item', pt: 'Editar item', es: 'Editar ítem'},
    save: {en: 'Save item', pt: 'Salvar item', es: 'Guardar ítem'},
    remove: {en: 'Remove item', pt: 'Remover item', es: 'Quitar ítem'},
    procedure: {en: 'Procedure', pt: 'Procedimento', es: 'Procedimiento'},
    teeth: {en: 'Teeth', pt: 'Dentes', es: 'Dientes'},
    qty: {en: 'Quantity', pt: 'Quantidade', es: 'Cantidad'},
    unitPrice: {en: 'Unit price', pt: 'Valor unitário', es: 'Precio unitario'},
    description: {
      en: 'Details (optional)',
      pt: 'Detalhes (opcional)',
      es: 'Detalles (opcional)',
    },
  },
  quote: {
    action: {
      en: 'Generate quote',
      pt: 'Gerar orçamento',
      es: 'Generar presupuesto',
    },
    success: {
      en: 'Quote generated',
      pt: 'Orçamento gerado',
      es: 'Presupuesto generado',
    },
    waiting: {
      staff: {
        en: "Waiting for the patient's answer.",
        pt: 'Aguardando a resposta do paciente.',
        es: 'Esperando la respuesta del paciente.',
      },
      patient: {
        en: 'Your parent or guardian needs to answer this quote.',
        pt: 'Seu responsável precisa responder a este orçamento.',
        es: 'Tu madre, padre o tutor debe responder a este presupuesto.',
      },
    },
  },
  approve: {
    patient: {
      action: {
        en: 'Accept quote',
        pt: 'Aceitar orçamento',
        es: 'Aceptar presupuesto',
      },
      title: {
        en: 'Accept this quote?',
        pt: 'Aceitar este orçamento?',
        es: '¿Aceptar este presupuesto?',
      },
      message: {
        en: 'You agree to this treatment for {{total}}. The clinic will arrange the visits and the payment with you.',
        pt: 'Você concorda com este tratamento por {{total}}. A clínica combinará com você as consultas e o pagamento.',
        es: 'Aceptas este tratamiento por {{total}}. La clínica acordará contigo las citas y el pago.',
      },
      success: {
        en: 'Quote accepted',
        pt: 'Orçamento aceito',
        es: 'Presupuesto aceptado',
      },
    },
    staff: {
      action: {
        en: 'Record approval',
        pt: 'Registrar aprovação',
        es: 'Registrar aprobación',
      },
      title: {
        en: 'Did the patient accept?',
        pt: 'O paciente aceitou?',
        es: '¿El paciente aceptó?',
      },
      message: {
        en: 'The plan is approved for {{total}}, and its items can no longer be edited.',
        pt: 'O plano fica aprovado por {{total}} e os itens não poderão mais ser editados.',
        es: 'El plan queda aprobado por {{total}} y sus ítems ya no se podrán editar.',
      },
      success: {en: 'Plan approved', pt: 'Plano aprovado', es: 'Plan aprobado'},
    },
  },
  decline: {
    patient: {
      action: {
        en: 'Decline quote',
        pt: 'Recusar orçamento',
        es: 'Rechazar presupuesto',
      },
      title: {
        en: 'Decline this quote?',
        pt: 'Recusar este orçamento?',
        es: '¿Rechazar este presupuesto?',
      },
      message: {
        en: 'It disappears from your app. The clinic can send you a new one.',
        pt: 'Ele sai do seu app. A clínica pode enviar um novo.',
        es: 'Desaparecerá de tu app. La clínica puede enviarte uno nuevo.',
      },
    },
    staff: {
      action: {
        en: 'Record as declined',
        pt: 'Registrar recusa',
        es: 'Registrar rechazo',
      },
      title: {
        en: 'Did the patient decline?',
        pt: 'O paciente recusou?',
        es: '¿El paciente lo rechazó?',
      },
      message: {
        en: 'The quote is withdrawn, and the plan returns to draft.',
        pt: 'O orçamento é retirado e o plano volta a ser rascunho.',
        es: 'Se retira el presupuesto y el plan vuelve a ser un borrador.',
      },
    },
    success: {
      en: 'Quote declined',
      pt: 'Orçamento recusado',
      es: 'Presupuesto rechazado',
    },
    notice: {
      en: 'The patient declined the quote on {{date}}.',
      pt: 'O paciente recusou o orçamento em {{date}}.',
      es: 'El paciente rechazó el presupuesto el {{date}}.',
    },
  },
  complete: {
    hint: {
      en: 'Tap a procedure to mark it as done.',
      pt: 'Toque em um procedimento para marcá-lo como feito.',
      es: 'Toca un procedimiento para marcarlo como hecho.',
    },
    title: {
      en: 'Mark “{{procedure}}” as done?',
      pt: 'Marcar “{{procedure}}” como feito?',
      es: '¿Marcar “{{procedure}}” como hecho?',
    },
    message: {
      en: "A procedure document is added to the record, and the patient can read it. This can't be undone.",
      pt: 'Um documento do procedimento entra no prontuário e o paciente poderá lê-lo. Não é possível desfazer.',
      es: 'Se agrega un documento del procedimiento a la historia clínica y el paciente podrá leerlo. No se puede deshacer.',
    },
    action: {
      en: 'Mark as done',
      pt: 'Marcar como feito',
      es: 'Marcar como hecho',
    },
    success: {
      en: 'Procedure recorded',
      pt: 'Procedimento registrado',
      es: 'Procedimiento registrado',
    },
  },
  contract: {
    issue: {en: 'Issue contract', pt: 'Emitir contrato', es: 'Emitir contrato'},
    issueHint: {
      en: "With this plan's items and total",
      pt: 'Com os itens e o total deste plano',
      es: 'Con los ítems y el total de este plan',
    },
  },
  installments: {
    title: {en: 'Installments', pt: 'Parcelas', es: 'Cuotas'},
    open: {
      en: 'Split into installments',
      pt: 'Parcelar',
      es: 'Dividir en cuotas',
    },
    count: {
      en: 'Number of installments',
      pt: 'Número de parcelas',
      es: 'Número de cuotas',
    },
    firstDueDate: {
      en: 'First due date',
      pt: 'Primeiro vencimento',
      es: 'Primer vencimiento',
    },
    submit: {
      en: 'Create installments',
      pt: 'Gerar parcelas',
      es: 'Crear cuotas',
    },
    success_one: {
      en: 'Installment created',
      pt: 'Parcela gerada',
      es: 'Cuota creada',
    },
    success_other: {
      en: '{{count}} installments created',
      pt: '{{count}} parcelas geradas',
      es: '{{count}} cuotas creadas',
    },
  },
  cancel: {
    action: {en: 'Cancel plan', pt: 'Cancelar plano', es: 'Cancelar plan'},
    keep: {en: 'Keep plan', pt: 'Manter plano', es: 'Mantener plan'},
    title: {
      en: 'Cancel this plan?',
      pt: 'Cancelar este plano?',
      es: '¿Cancelar este plan?',
    },
    message: {
      en: "It stays in the record, and can't be reopened.",
      pt: 'Ele continua no prontuário e não poderá ser reaberto.',
      es: 'Queda en la historia clínica y no se podrá reabrir.',
    },
    billedMessage: {
      en: "Its installments without a payment are cancelled too. The plan can't be reopened.",
      pt: 'As parcelas sem pagamento também são canceladas. O plano não poderá ser reaberto.',
      es: 'También se anulan sus cuotas sin pagos. El plan no se podrá reabrir.',
    },
    success_zero: {
      en: 'Plan cancelled',
      pt: 'Plano cancelado',
      es: 'Plan cancelado',
    },
    success_one: {
      en: 'Plan cancelled. {{count}} installment was kept.',
      pt: 'Plano cancelado. {{count}} parcela foi mantida.',
      es: 'Plan cancelado. Se mantuvo {{count}} cuota.',
    },
    success_other: {
      en: 'Plan cancelled. {{count}} installments were kept.',
      pt: 'Plano cancelado. {{count}} parcelas foram mantidas.',
      es: 'Plan cancelado. Se mantuvieron {{count}} cuotas.',
    },
    keptTitles_one: {
      en: "This installment has a payment, so it wasn't cancelled with the plan.",
      pt: 'Esta parcela tem pagamento, por isso não foi cancelada com o plano.',
      es: 'Esta cuota tiene un pago, por eso no se anuló con el plan.',
    },
    keptTitles_other: {
      en: "These installments have payments, so they weren't cancelled with the plan.",
      pt: 'Estas parcelas têm pagamentos, por isso não foram canceladas com o plano.',
      es: 'Estas cuotas tienen pagos, por eso no se anularon con el plan.',
    },
  },
};

export const plansErrors = {
  plan_status_conflict: {
    en: 'This plan has just changed. Check its status.',
    pt: 'Este plano acabou de mudar. Confira a situação dele.',
    es: 'Este plan acaba de cambiar. Revisa su estado.',
  },
  plan_empty: {
    en: 'Add at least one item to the plan.',
    pt: 'Adicione pelo menos um item ao plano.',
    es: 'Agrega al menos un ítem al plan.',
  },
  quote_stale: {
    en: 'The clinic has changed this quote. Review it again.',
    pt: 'A clínica alterou este orçamento. Confira de novo.',
    es: 'La clínica cambió este presupuesto. Revísalo de nuevo.',
  },
  plan_total_too_large: {
    en: 'The total must be under R$100 million. Check the quantities and prices.',
    pt: 'O total deve ser menor que R$ 100 milhões. Confira as quantidades e os valores.',
    es: 'El total debe ser menor de R$ 100 millones. Revisa las cantidades y los precios.',
  },
};
