export const home = {
  title: 'Home',
  createMatch: 'Create match',
  findPlayers: 'Find players',
  liveNow: 'Live now',
  comingUp: 'Coming up',
  results: 'Results',
  resumeRecording: 'Continue recording',
  pausedSync: {
    message: 'Some of what you recorded wasn’t accepted. It’s still on this phone.',
    review: 'Review',
  },
  empty: {
    title: 'No matches yet',
    message: 'Record your next game, or find the people you play with.',
  },
} as const;
