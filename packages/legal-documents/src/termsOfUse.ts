import type { LegalDocument } from './types';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary: 'Play fair, record what really happened, and treat people as you would on the pitch.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'Who can use Rondo',
      paragraphs: [
        'You must be at least 16, because any player can find and message any other. Younger players can take part as guests in a line-up, without an account.',
        'Keep one account, under a name that the people you play with will recognise. Anyone who can read your email can sign in as you, so keep it secure.',
      ],
    },
    {
      heading: 'What is not allowed',
      paragraphs: ['There is no tolerance for abuse or objectionable content. You must not:'],
      listItems: [
        'Harass, threaten or discriminate against anyone.',
        'Post sexual, violent, hateful or illegal content, in a message, name, photo, badge or stream.',
        'Pretend to be someone else, or send spam.',
        'Record a match that did not happen, list a player who did not play, or manipulate ratings.',
        'Disrupt the service, or collect other players’ details in bulk.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'What you post stays yours. You allow Rondo to store it and show it to the people it is meant for. Only post what you have the right to share.',
        'A match belongs to everyone who played in it. Its score and timeline stay when you delete your account, without your name.',
      ],
    },
    {
      heading: 'Streaming',
      paragraphs: [
        'Before you go live, get the agreement of the people you will film, and of a parent or guardian for anyone under 18. Streams run on your own YouTube channel, so by going live you also agree to YouTube’s terms.',
      ],
      links: [{ label: 'YouTube Terms of Service', url: 'https://www.youtube.com/t/terms' }],
    },
    {
      heading: 'Reporting and enforcement',
      paragraphs: [
        'You can block any player, and report a player, message, team, match or tournament. If a stranger lists you in a match that you did not play, you can take yourself out of it for 7 days.',
        'When these terms are broken, we may remove content, void a match and its rating changes, or suspend an account.',
      ],
    },
    {
      heading: 'Ratings and previews',
      paragraphs: [
        'Ratings, rankings, badges and previews are worked out from what players record. They are for fun, can change when a result is corrected, and are not betting advice.',
      ],
    },
    {
      heading: 'The service',
      paragraphs: [
        'Rondo is provided as it is, and may sometimes be unavailable. It does not organise or supervise matches: you play, and meet other players, at your own risk. Nothing here limits the rights that the law gives you.',
        'You can stop at any time by deleting your account in Settings.',
      ],
    },
  ],
};
