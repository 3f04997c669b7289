export const app = {
  tabs: { Home: 'Home', Matches: 'Matches', Rankings: 'Rankings', Circle: 'Circle', Profile: 'Profile' },
  crash: {
    title: 'Rondo hit a problem',
    message: 'Everything you recorded is still saved on this phone.',
    restart: 'Restart',
  },
} as const;
