import {createFormatter} from './formatter';

const SAO_PAULO = 'America/Sao_Paulo';

it('keeps 21:30 in São Paulo on its own date', () => {
  const formatter = createFormatter('en', SAO_PAULO);

  expect(formatter.formatDateTime('2027-03-02T00:30:00Z')).toBe('Mar 1, 21:30');
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'does not shift a calendar date in %s',
  timezone => {
    expect(
      createFormatter('pt', timezone).formatDate('2027-03-01', 'shortDate'),
    ).toBe('01/03/2027');
  },
);

it('converts a clinic date and time to an instant', () => {
  expect(
    createFormatter('en', SAO_PAULO).getInstant('2027-03-01', '21:30'),
  ).toBe('2027-03-02T00:30:00.000Z');
});

it.each([
  ['en', 'Sat, Mar 6'],
  ['pt', 'sáb, 6 de mar'],
  ['es', 'sáb 6 mar'],
])('names the day in %s', (locale, expected) => {
  expect(
    createFormatter(locale, SAO_PAULO).formatDate('2027-03-06', 'shortWeekday'),
  ).toBe(expected);
});

it.each([
  ['en', 'R$1,234,567.89'],
  ['pt', 'R$\u00a01.234.567,89'],
  ['es', 'R$\u00a01.234.567,89'],
])('formats BRL in %s', (locale, expected) => {
  expect(createFormatter(locale, SAO_PAULO).formatMoney('1234567.89')).toBe(
    expected,
  );
});
