export const billing = {
  installment: {
    en: '{{number}}\u00a0of\u00a0{{total}}',
    pt: '{{number}}\u00a0de\u00a0{{total}}',
    es: '{{number}}\u00a0de\u00a0{{total}}',
  },
  receipt: {en: 'Receipt', pt: 'Recibo', es: 'Recibo'},
  status: {
    open: {en: 'Open', pt: 'A vencer', es: 'Por vencer'},
    overdue: {en: 'Overdue', pt: 'Vencida', es: 'Vencido'},
    paid: {en: 'Paid', pt: 'Paga', es: 'Pagado'},
    cancelled: {en: 'Cancelled', pt: 'Cancelada', es: 'Anulado'},
  },
  method: {
    pix: {en: 'Pix', pt: 'Pix', es: 'Pix'},
    cash: {en: 'Cash', pt: 'Dinheiro', es: 'Efectivo'},
    card: {en: 'Card', pt: 'Cartão', es: 'Tarjeta'},
    slip: {en: 'Slip', pt: 'Boleto', es: 'Boleto'},
    transfer: {en: 'Transfer', pt: 'Transferência', es: 'Transferencia'},
  },
  dueOn: {en: 'Due {{date}}', pt: 'Vence em {{date}}', es: 'Vence el {{date}}'},
  dueToday: {en: 'Due today', pt: 'Vence hoje', es: 'Vence hoy'},
  daysLate_one: {
    en: '{{count}} day late',
    pt: '{{count}} dia de atraso',
    es: '{{count}} día de atraso',
  },
  daysLate_other: {
    en: '{{count}} days late',
    pt: '{{count}} dias de atraso',
    es: '{{count}} días de atraso',
  },
  paidOn: {
    en: 'Paid {{date}}',
    pt: 'Paga em {{date}}',
    es: 'Pagado el {{date}}',
  },
  partlyPaid: {en: 'Partly paid', pt: 'Paga em parte', es: 'Pago parcial'},
  title: {en: 'Charge', pt: 'Cobrança', es: 'Cobro'},
  patient: {en: 'Patient', pt: 'Paciente', es: 'Paciente'},
  amount: {en: 'Amount', pt: 'Valor', es: 'Importe'},
  balance: {en: 'Left to pay', pt: 'Saldo a pagar', es: 'Saldo por pagar'},
  dueDate: {en: 'Due date', pt: 'Vencimento', es: 'Vencimiento'},
  wasDueOn: {
    en: 'Was due {{date}}',
    pt: 'Venceu em {{date}}',
    es: 'Venció el {{date}}',
  },
  dueDateWas: {
    en: 'Due date: {{date}}',
    pt: 'Vencimento: {{date}}',
    es: 'Vencimiento: {{date}}',
  },
  paidOfTotal: {
    en: '{{paid}} paid of {{total}}',
    pt: '{{paid}} pagos de {{total}}',
    es: '{{paid}} pagados de {{total}}',
  },
  payAtClinic: {
    en: 'Pay at reception, or ask the clinic for a payment slip.',
    pt: 'Pague na recepção ou peça um boleto à clínica.',
    es: 'Paga en recepción o pide un boleto a la clínica.',
  },
  contactClinic: {
    en: 'Questions about this charge?',
    pt: 'Dúvidas sobre esta cobrança?',
    es: '¿Dudas sobre este cobro?',
  },
  section: {
    overdue: {en: 'Overdue', pt: 'Vencidas', es: 'Vencidos'},
    open: {en: 'Coming up', pt: 'A vencer', es: 'Por vencer'},
    paid: {en: 'Paid', pt: 'Pagas', es: 'Pagados'},
    cancelled: {en: 'Cancelled', pt: 'Canceladas', es: 'Anulados'},
  },
  filter: {
    all: {en: 'All', pt: 'Todas', es: 'Todos'},
    open: {en: 'Open', pt: 'A vencer', es: 'Por vencer'},
    overdue: {en: 'Overdue', pt: 'Vencidas', es: 'Vencidos'},
    paid: {en: 'Paid', pt: 'Pagas', es: 'Pagados'},
    cancelled: {en: 'Cancelled', pt: 'Canceladas', es: 'Anulados'},
    byPatient: {
      en: 'Filter by patient',
      pt: 'Filtrar por paciente',
      es: 'Filtrar por paciente',
    },
    clearPatient: {
      en: 'Show all patients',
      pt: 'Mostrar todos os pacientes',
      es: 'Mostrar todos los pacientes',
    },
  },
  totals: {
    outstanding: {en: 'To receive', pt: 'A receber', es: 'Por cobrar'},
    overdue: {en: 'Overdue', pt: 'Em atraso', es: 'Vencido'},
    received: {en: 'Paid this month', pt: 'Pago no mês', es: 'Pagos del mes'},
  },
  empty: {
    all: {
      title: {
        en: 'No charges yet',
        pt: 'Nenhuma cobrança ainda',
        es: 'Aún no hay cobros',
      },
      message: {
        en: 'Add a charge here, or split a treatment plan into installments.',
        pt: 'Crie uma cobrança aqui ou parcele um plano de tratamento.',
        es: 'Crea un cobro aquí o divide un plan de tratamiento en cuotas.',
      },
    },
    open: {
      title: {
        en: 'Nothing coming up',
        pt: 'Nada a vencer',
        es: 'Nada por vencer',
      },
      message: {
        en: "Charges that aren't due yet appear here.",
        pt: 'As cobranças que ainda não venceram aparecem aqui.',
        es: 'Aquí aparecen los cobros que aún no vencen.',
      },
    },
    overdue: {
      title: {
        en: 'Nothing is overdue',
        pt: 'Nada em atraso',
        es: 'No hay nada vencido',
      },
      message: {
        en: 'A charge appears here the day after its due date.',
        pt: 'Uma cobrança aparece aqui no dia seguinte ao vencimento.',
        es: 'Un cobro aparece aquí al día siguiente de su vencimiento.',
      },
    },
    paid: {
      title: {
        en: 'No paid charges yet',
        pt: 'Nenhuma cobrança paga',
        es: 'Aún no hay cobros pagados',
      },
      message: {
        en: 'Open a charge to record its payment.',
        pt: 'Abra uma cobrança para registrar o pagamento.',
        es: 'Abre un cobro para registrar su pago.',
      },
    },
    cancelled: {
      title: {
        en: 'No cancelled charges',
        pt: 'Nenhuma cobrança cancelada',
        es: 'No hay cobros anulados',
      },
      message: {
        en: 'A cancelled charge stays here for your records.',
        pt: 'Uma cobrança cancelada fica aqui para consulta.',
        es: 'Un cobro anulado queda aquí para consultarlo.',
      },
    },
  },
  mine: {
    title: {en: 'My finances', pt: 'Meu financeiro', es: 'Mis finanzas'},
    balance: {en: 'You owe', pt: 'Total a pagar', es: 'Total por pagar'},
    settled: {en: "You're all paid up", pt: 'Tudo em dia', es: 'Estás al día'},
    settledHint: {
      en: 'There is nothing to pay right now.',
      pt: 'Não há nada a pagar no momento.',
      es: 'No tienes nada por pagar ahora.',
    },
    empty: {en: 'Nothing to pay', pt: 'Nada a pagar', es: 'Nada por pagar'},
    emptyHint: {
      en: 'Your installments, payment slips and receipts will appear here.',
      pt: 'Suas parcelas, boletos e recibos vão aparecer aqui.',
      es: 'Aquí aparecerán tus cuotas, boletos y recibos.',
    },
  },
  newTitle: {
    title: {en: 'New charge', pt: 'Nova cobrança', es: 'Nuevo cobro'},
    description: {en: 'Description', pt: 'Descrição', es: 'Descripción'},
    descriptionHint: {
      en: 'The patient sees this in the app and on the receipt.',
      pt: 'O paciente vê este texto no app e no recibo.',
      es: 'El paciente la verá en la app y en el recibo.',
    },
    create: {en: 'Create charge', pt: 'Criar cobrança', es: 'Crear cobro'},
    created: {en: 'Charge created', pt: 'Cobrança criada', es: 'Cobro creado'},
  },
  payment: {
    record: {
      en: 'Record payment',
      pt: 'Registrar pagamento',
      es: 'Registrar pago',
    },
    confirm: {
      en: 'Confirm payment',
      pt: 'Confirmar pagamento',
      es: 'Confirmar pago',
    },
    recorded: {
      en: 'Payment recorded',
      pt: 'Pagamento registrado',
      es: 'Pago registrado',
    },
    date: {en: 'Paid on', pt: 'Pago em', es: 'Fecha del pago'},
    method: {
      en: 'Payment method',
      pt: 'Forma de pagamento',
      es: 'Forma de pago',
    },
    interest: {
      en: 'Late interest (optional)',
      pt: 'Juros e multa (opcional)',
      es: 'Intereses (opcional)',
    },
    withInterest: {
      en: '{{amount}} + {{interest}} interest',
      pt: '{{amount}} + {{interest}} de juros',
      es: '{{amount}} + {{interest}} de intereses',
    },
    history: {en: 'Payments', pt: 'Pagamentos', es: 'Pagos'},
  },
  reversal: {
    open: {en: 'Reverse', pt: 'Estornar', es: 'Revertir'},
    title: {
      en: 'Reverse this payment?',
      pt: 'Estornar este pagamento?',
      es: '¿Revertir este pago?',
    },
    message: {
      en: '{{amount}} will be owed again, and the receipt will no longer be available. No money is refunded by this.',
      pt: 'O valor de {{amount}} volta a ser devido e o recibo deixa de estar disponível. Isto não devolve o dinheiro.',
      es: 'Se volverá a deber {{amount}} y el recibo dejará de estar disponible. Esto no devuelve el dinero.',
    },
    reason: {en: 'Reason', pt: 'Motivo', es: 'Motivo'},
    confirm: {
      en: 'Reverse payment',
      pt: 'Estornar pagamento',
      es: 'Revertir pago',
    },
    done: {
      en: 'Payment reversed',
      pt: 'Pagamento estornado',
      es: 'Pago revertido',
    },
    reversed: {en: 'Reversed', pt: 'Estornado', es: 'Revertido'},
  },
  cancellation: {
    title: {
      en: 'Cancel this charge?',
      pt: 'Cancelar esta cobrança?',
      es: '¿Anular este cobro?',
    },
    message: {
      en: "{{name}} will no longer owe {{amount}}. This can't be undone.",
      pt: '{{name}} deixará de dever {{amount}}. Não é possível desfazer.',
      es: '{{name}} ya no deberá {{amount}}. No se puede deshacer.',
    },
    slipHint: {
      en: 'Cancel the slip with your bank too, or it can still be paid.',
      pt: 'Dê baixa no boleto também no banco, ou ele ainda poderá ser pago.',
      es: 'Anula también el boleto en el banco, o aún podrá pagarse.',
    },
    confirm: {en: 'Cancel charge', pt: 'Cancelar cobrança', es: 'Anular cobro'},
    keep: {en: 'Keep charge', pt: 'Manter cobrança', es: 'Mantener cobro'},
    done: {
      en: 'Charge cancelled',
      pt: 'Cobrança cancelada',
      es: 'Cobro anulado',
    },
  },
  slip: {
    title: {en: 'Payment slip', pt: 'Boleto', es: 'Boleto bancario'},
    copy: {
      en: 'Copy slip line',
      pt: 'Copiar linha digitável',
      es: 'Copiar la línea del boleto',
    },
    copied: {
      en: 'Slip line copied',
      pt: 'Linha digitável copiada',
      es: 'Línea del boleto copiada',
    },
    register: {
      en: 'Register slip',
      pt: 'Registrar boleto',
      es: 'Registrar boleto',
    },
    replace: {
      en: 'Replace slip',
      pt: 'Substituir boleto',
      es: 'Reemplazar boleto',
    },
    instructions: {
      en: 'Paste or type the line of a slip that your bank issued for {{amount}}.',
      pt: 'Cole ou digite a linha de um boleto de {{amount}} emitido pelo seu banco.',
      es: 'Pega o escribe la línea de un boleto de {{amount}} emitido por tu banco.',
    },
    line: {en: 'Slip line', pt: 'Linha digitável', es: 'Línea del boleto'},
    paste: {en: 'Paste', pt: 'Colar', es: 'Pegar'},
    digitCount: {
      en: '{{typed}} of {{total}} digits',
      pt: '{{typed}} de {{total}} dígitos',
      es: '{{typed}} de {{total}} dígitos',
    },
    bank: {en: 'Bank code', pt: 'Código do banco', es: 'Código del banco'},
    notStated: {en: 'Not stated', pt: 'Não informado', es: 'No indicado'},
    save: {en: 'Save slip', pt: 'Salvar boleto', es: 'Guardar boleto'},
    registered: {
      en: 'Slip registered',
      pt: 'Boleto registrado',
      es: 'Boleto registrado',
    },
    cleared: {
      en: 'The previous slip no longer applies',
      pt: 'O boleto anterior não vale mais',
      es: 'El boleto anterior ya no es válido',
    },
    clearedStaffHint: {
      en: 'Cancel it with your bank, and register a new slip for {{amount}}.',
      pt: 'Dê baixa nele no banco e registre um novo boleto de {{amount}}.',
      es: 'Anúlalo en el banco y registra un nuevo boleto de {{amount}}.',
    },
    clearedPatientHint: {
      en: 'The clinic can send you a new one for {{amount}}.',
      pt: 'A clínica pode enviar um novo, de {{amount}}.',
      es: 'La clínica puede enviarte uno nuevo de {{amount}}.',
    },
  },
  pix: {
    hint: {
      en: "Pay with Pix in your bank's app.",
      pt: 'Pague com Pix no app do banco.',
      es: 'Paga con Pix en la app del banco.',
    },
    alternativeHint: {
      en: "Or pay with Pix in your bank's app.",
      pt: 'Ou pague com Pix no app do banco.',
      es: 'O paga con Pix en la app del banco.',
    },
    qrCode: {en: 'Pix QR code', pt: 'QR code do Pix', es: 'Código QR de Pix'},
    copy: {
      en: 'Copy Pix code',
      pt: 'Copiar Pix',
      es: 'Copiar Pix',
    },
    copied: {
      en: 'Pix code copied',
      pt: 'Código Pix copiado',
      es: 'Código Pix copiado',
    },
  },
};

export const billingErrors = {
  title_not_open: {
    en: 'This charge has already been paid or cancelled.',
    pt: 'Esta cobrança já foi paga ou cancelada.',
    es: 'Este cobro ya fue pagado o anulado.',
  },
  title_has_payments: {
    en: 'This charge has a payment. A manager has to reverse it first.',
    pt: 'Esta cobrança tem um pagamento. Um gerente precisa estorná-lo antes.',
    es: 'Este cobro tiene un pago. Un gerente debe revertirlo primero.',
  },
  plan_has_titles: {
    en: 'This plan has already been billed.',
    pt: 'Este plano já foi cobrado.',
    es: 'Este plan ya tiene sus cuotas.',
  },
  payment_reversed: {
    en: 'This payment has been reversed.',
    pt: 'Este pagamento foi estornado.',
    es: 'Este pago fue revertido.',
  },
  payment_exceeds_balance: {
    en: 'This is more than what is left to pay.',
    pt: 'O valor é maior do que o saldo a pagar.',
    es: 'El importe supera el saldo por pagar.',
  },
  payment_date_in_future: {
    en: "The payment date can't be in the future.",
    pt: 'A data do pagamento não pode estar no futuro.',
    es: 'La fecha del pago no puede ser futura.',
  },
  installment_too_small: {
    en: 'The total is too small for this many installments.',
    pt: 'O total é pequeno demais para tantas parcelas.',
    es: 'El total es demasiado bajo para tantas cuotas.',
  },
  slip_length: {
    en: "A slip's line has 47 digits.",
    pt: 'A linha digitável do boleto tem 47 dígitos.',
    es: 'La línea del boleto tiene 47 dígitos.',
  },
  slip_check_digit: {
    en: "A digit in the slip's line is wrong. Check it against the slip.",
    pt: 'Há um dígito errado na linha digitável. Confira no boleto.',
    es: 'Hay un dígito incorrecto en la línea. Compárala con el boleto.',
  },
  slip_is_utility_bill: {
    en: 'This line is from a utility or tax bill, not a bank slip.',
    pt: 'Esta linha é de uma conta de consumo ou de um tributo, não de um boleto bancário.',
    es: 'Esta línea es de una factura de servicios o de un impuesto, no de un boleto bancario.',
  },
  slip_amount_mismatch: {
    en: 'The slip is for {{amount}}, but {{balance}} is left to pay.',
    pt: 'O boleto é de {{amount}}, mas o saldo a pagar é {{balance}}.',
    es: 'El boleto es de {{amount}}, pero el saldo por pagar es {{balance}}.',
  },
};
