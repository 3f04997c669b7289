import { parseCodeInput } from './parseCodeInput';

it('appends a digit to an incomplete code', () => {
  expect(parseCodeInput('123', '12')).toBe('123');
});

it('takes the code from a pasted sentence', () => {
  expect(parseCodeInput('Your code is 482 913. It works for 10 minutes.', '')).toBe('482913');
});

it('starts a new code with a digit that is typed after a complete one', () => {
  expect(parseCodeInput('0000004', '000000')).toBe('4');
});

it.each(['000000', '48'])('replaces "%s" with a pasted code', previousCode => {
  expect(parseCodeInput(`${previousCode}482913`, previousCode)).toBe('482913');
});
