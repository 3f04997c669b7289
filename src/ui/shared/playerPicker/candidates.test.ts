import { createGuestCandidate, filterCandidates } from './candidates';

it('does not offer a remembered guest whom the squad lists with other accents', () => {
  const guests = ['jose', 'Leo'].map(createGuestCandidate);

  expect(filterCandidates(guests, '', [createGuestCandidate('José')])).toMatchObject([{ name: 'Leo' }]);
});
