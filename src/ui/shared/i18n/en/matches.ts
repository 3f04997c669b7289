export const matches = {
  title: 'Matches',
  createMatch: 'Create match',
  tournaments: 'Tournaments',
  filter: 'Show',
  filters: { history: 'Results', upcoming: 'Upcoming', live: 'All live' },
  days: 'Day',
  chooseDate: 'Choose a date',
  empty: {
    history: { title: 'No results yet', message: 'Every match that you play or record is kept here, with its score.' },
    upcoming: { title: 'Nothing planned', message: 'Create your next match now, and pick the players in advance.' },
    live: { title: 'Nobody is playing right now', message: 'Every live match on Rondo shows here as it happens.' },
    day: { title: 'No matches on this day', message: 'You have nothing on {{date}}.' },
  },
} as const;
