import type { LegalDocument } from './types';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary: 'Rondo stores what it needs to run your matches. It shows no adverts and does not sell your data.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'What Rondo stores',
      listItems: [
        'Your account: email address, year of birth, when you accepted the terms, and your signed-in devices.',
        'Your profile: name, photo, country, city, position and whether you are looking for a game.',
        'Your football: teams, tournaments, line-ups, match events, ratings and badges.',
        'Your circle: connections, messages, blocked players, and the reports that you send.',
        'Your notifications, your choices about them, and a random code for each installation of the app.',
        'If you connect YouTube: an encrypted permission to start broadcasts, and the address of each broadcast.',
        'Server logs, to keep the service running. They hold no message text. Your IP address is used to limit abuse.',
      ],
    },
    {
      heading: 'Who sees it',
      listItems: [
        'Signed-in players see your profile, rating, badges, teams and matches. They never see your email address or year of birth.',
        'Only a match’s players, team members and organiser see its venue and guests’ full names. If one of them shares a public link, anyone with that link sees the match and its venue.',
        'Messages are seen by you and the other player. They are not end-to-end encrypted, and a moderator reads a message that is reported.',
        'A player is not told when you block or report them.',
      ],
    },
    {
      heading: 'Your phone’s permissions',
      listItems: [
        'Approximate location is used once, when you ask Rondo to find your city. The coordinates are not stored.',
        'The camera and microphone are used while you stream. Video goes from your phone to YouTube, not through Rondo.',
        'Only the photo that you choose is uploaded, and its location and camera details are removed.',
      ],
    },
    {
      heading: 'Other services',
      paragraphs: [
        'An email provider delivers your sign-in codes. Crash reports go to Sentry with your phone model and app version, and without message text, email addresses or sign-in tokens.',
        'Going live uses YouTube API Services, under Google’s privacy policy. You can withdraw Rondo’s access in your Google account at any time.',
      ],
      links: [
        { label: 'Google Privacy Policy', url: 'https://policies.google.com/privacy' },
        { label: 'Google account permissions', url: 'https://myaccount.google.com/permissions' },
      ],
    },
    {
      heading: 'Changing or deleting your data',
      paragraphs: [
        'You can edit your profile at any time. Rondo keeps your data until you choose Delete account in Settings.',
        'That immediately removes your profile, email address, photo, sent messages, connections, signed-in devices and YouTube permission. Matches that you played keep their scores and show you as “Deleted player”. Your teams and tournaments pass to another member, or become read-only.',
      ],
    },
  ],
};
