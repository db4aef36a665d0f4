import { countCharacters, createUniqueName, matchesQuery } from './text';

describe('createUniqueName', () => {
  test('keeps an unused name', () => {
    expect(createUniqueName('Hotel', ['Spa'], 40)).toBe('Hotel');
  });

  test('appends the first free number', () => {
    expect(createUniqueName('Hotel', ['Hotel', 'Hotel (2)'], 40)).toBe('Hotel (3)');
  });

  test('shortens the name without splitting a surrogate pair', () => {
    expect(createUniqueName('🧺🧺🧺🧺🧺🧺', ['🧺🧺🧺🧺🧺🧺'], 7)).toBe('🧺🧺🧺 (2)');
  });
});

describe('matchesQuery', () => {
  test.each(['cafe', 'CAFÉ', 'sp60', 'zurich cafe', ''])('matches "%s"', query => {
    expect(matchesQuery(['Café Zürich', 'SP-60'], query)).toBe(true);
  });

  test.each(['lodz', 'sondre', 'strasse', "o'brien"])('folds special letters for "%s"', query => {
    expect(matchesQuery(['Łódź Søndre Straße O’Brien'], query)).toBe(true);
  });

  test('requires every word of the query', () => {
    expect(matchesQuery(['Café Zürich'], 'cafe bern')).toBe(false);
  });
});

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('a🧺')).toBe(2);
});
