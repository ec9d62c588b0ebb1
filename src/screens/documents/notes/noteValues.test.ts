import {convertToContent, convertToValues} from './noteValues';

const EMPTY_VALUES = convertToValues({id: 'note', title: 'Evaluation'});

it.each(['36,5', '36.5', ' 36,5 '])('reads "%s" as a decimal', text => {
  const values = {
    ...EMPTY_VALUES,
    vitalSigns: {temperatureC: text, weightKg: ''},
  };

  expect(convertToContent(values).vitalSigns).toEqual({temperatureC: 36.5});
});

it('sends null for empty parts, so that an edit removes them', () => {
  expect(convertToContent(EMPTY_VALUES)).toEqual({
    title: 'Evaluation',
    body: null,
    vitalSigns: null,
    medicines: null,
  });
});
