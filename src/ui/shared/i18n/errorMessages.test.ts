import { getErrorMessage } from './errorMessages';

it('interpolates the details of an API error', () => {
  const error = { status: 400, data: { code: 'STARTER_COUNT_MISMATCH', details: { expectedCount: 7 } } };

  expect(getErrorMessage(error)).toBe('7 starters required');
});

it('interpolates the fields of a rule error', () => {
  expect(getErrorMessage({ code: 'STARTER_COUNT_MISMATCH', expectedCount: 5 })).toBe('5 starters required');
});

it('explains a request that got no response', () => {
  expect(getErrorMessage({ status: 'FETCH_ERROR' })).toMatch(/can’t be reached/);
});

it.each([{ code: 'ADDED_IN_A_LATER_RELEASE' }, { code: 'constructor' }, new Error('internal'), undefined])(
  'shows a generic text for %p',
  error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  },
);
