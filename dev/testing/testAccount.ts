export const TEST_ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'rafa@example.com',
  displayName: 'Rafa Silva',
  photoUrl: null,
  country: 'GB',
  city: 'London',
  cityId: 2643743,
  position: 'MID',
  birthYear: 1995,
  lookingForGame: false,
  rating: 1000,
  createdAt: '2026-01-01T00:00:00.000Z',
};
