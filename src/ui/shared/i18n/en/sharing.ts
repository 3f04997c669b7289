export const sharing = {
  share: 'Share',
  copyLink: 'Copy link',
  copied: 'Link copied',
  shareFailed: 'Couldn’t open sharing. Try again.',
  title: {
    matches: 'Share match',
    tournaments: 'Share tournament',
    teams: 'Share team',
    players: 'Share profile',
  },
  message: {
    matches: 'Follow {{name}} on Rondo',
    tournaments: 'Follow {{name}} on Rondo',
    teams: '{{name}} on Rondo',
    players: '{{name}} on Rondo',
  },
  appAudience: { title: 'Opens in Rondo', message: 'People without the app are invited to get it.' },
  publicAudience: {
    title: 'Anyone with the link can follow',
    matches: 'No app needed. They see the score, timeline and venue, with guests by first name only.',
    tournaments: 'No app needed. They see the live scores, table and bracket.',
  },
  publicLinkFailed: 'Couldn’t get the link for people without the app.',
  revoke: {
    action: 'Turn off this link',
    title: 'Turn off this link?',
    message: 'Its web page stops working for everyone who has it. Sharing again makes a new link.',
    confirm: 'Turn off link',
    done: 'Link turned off',
  },
  result: { action: 'Share result', shareImage: 'Share image', brand: 'Rondo', moreScorers: '+{{count}} more' },
} as const;
