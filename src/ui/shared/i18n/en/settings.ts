export const settings = {
  title: 'Settings',
  notifications: {
    title: 'Notifications',
    messages: 'Messages',
    connections: 'Connection requests',
    selections: 'Line-ups and teams',
    kickOffs: 'Kick-offs',
    results: 'Results',
    badges: 'Badges',
    unavailable: 'Your notification choices didn’t load.',
  },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  about: {
    title: 'Safety and privacy',
    updatedOn: 'Last updated {{date}}',
    linkFailed: 'That link couldn’t be opened.',
  },
  blocked: {
    title: 'Blocked players',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'To block a player, open the menu on their profile or in your chat.',
  },
  account: { title: 'Account', signOut: 'Sign out' },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your profile, photo, badges, connections and sent messages are removed for good. Matches you played keep their scores and show “Deleted player”. Your teams and tournaments pass to another member.',
    confirm: 'Delete my account',
  },
} as const;
