import {getAge, insertDateSeparators, parseBirthDate} from './birthDates';

describe('parseBirthDate', () => {
  it.each(['05/03/1984', '5/3/1984', '05.03.1984', ' 05-03-1984 '])(
    'reads %p day first',
    text => {
      expect(parseBirthDate(text)).toBe('1984-03-05');
    },
  );

  it.each(['', '29/02/2023', '03/25/1984', '05/03/84', '05/03/1884'])(
    'rejects %p',
    text => {
      expect(parseBirthDate(text)).toBeNull();
    },
  );
});

describe('insertDateSeparators', () => {
  it.each([
    ['05', '05'],
    ['050', '05/0'],
    ['05/031', '05/03/1'],
    ['05031984', '05/03/1984'],
    ['5.3.1984', '5.3.1984'],
  ])('turns %p into %p', (text, expected) => {
    expect(insertDateSeparators(text)).toBe(expected);
  });
});

describe('getAge', () => {
  it.each([
    ['2027-11-03', 8],
    ['2027-11-04', 9],
  ])('counts completed years on %s', (today, expected) => {
    expect(getAge('2018-11-04', today)).toBe(expected);
  });
});
