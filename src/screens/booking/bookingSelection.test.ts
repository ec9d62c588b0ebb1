import {findProfessional, resolveSelection} from './bookingSelection';

const CATALOG = {
  services: [{id: 'implant'}, {id: 'braces'}, {id: 'cleaning'}],
  professionals: [
    {id: 'paula', serviceIds: []},
    {id: 'marina', serviceIds: ['cleaning']},
    {id: 'rafael', serviceIds: ['braces', 'cleaning']},
  ],
};

it.each([
  [{}, 'marina', 'cleaning'],
  [{professionalId: 'rafael', serviceId: 'cleaning'}, 'rafael', 'cleaning'],
  [{professionalId: 'marina', serviceId: 'braces'}, 'marina', 'cleaning'],
  [{appointmentId: 'moved', serviceId: 'braces'}, 'rafael', 'braces'],
])('resolves %j to %s and %s', (params, professionalId, serviceId) => {
  expect(resolveSelection(CATALOG, params)).toMatchObject({
    professional: {id: professionalId},
    service: {id: serviceId},
  });
});

it('lists every service that a professional offers', () => {
  expect(resolveSelection(CATALOG, {}).serviceOptions).toEqual([
    {id: 'braces'},
    {id: 'cleaning'},
  ]);
});

it('selects nothing in a clinic without professionals', () => {
  expect(resolveSelection({...CATALOG, professionals: []}, {})).toBeNull();
});

it.each([
  ['marina', 'braces', 'rafael'],
  ['rafael', 'cleaning', 'rafael'],
])(
  'with %s selected, books %s with %s',
  (professionalId, serviceId, expectedId) => {
    const selection = resolveSelection(CATALOG, {professionalId});

    expect(findProfessional(selection, serviceId).id).toBe(expectedId);
  },
);
