export const billing = {
  installment: {
    en: '{{number}} of {{total}}',
    pt: '{{number}} de {{total}}',
    es: '{{number}} de {{total}}',
  },
  receipt: {en: 'Receipt', pt: 'Recibo', es: 'Recibo'},
  status: {
    open: {en: 'Open', pt: 'A vencer', es: 'Por vencer'},
    overdue: {en: 'Overdue', pt: 'Vencida', es: 'Vencido'},
    paid: {en: 'Paid', pt: 'Paga', es: 'Pagado'},
    cancelled: {en: 'Cancelled', pt: 'Cancelada', es: 'Cancelado'},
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
};

export const billingErrors = {
  title_not_open: {
    en: 'This charge has already been paid or cancelled.',
    pt: 'Esta cobrança já foi paga ou cancelada.',
    es: 'Este cobro ya fue pagado o cancelado.',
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
