import { parseShirtNumber } from './parseShirtNumber';

it.each(['7', '07', ' #7 ', '７'])('parses %j as 7', text => {
  expect(parseShirtNumber(text)).toBe(7);
});

it.each(['0', '100', '-7', '7.5', '1e1', 'seven'])('reports %j as invalid', text => {
  expect(parseShirtNumber(text)).toBe('invalid');
});

it('parses blank text as no number', () => {
  expect(parseShirtNumber(' ')).toBeNull();
});
