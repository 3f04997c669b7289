import { parseDeepLink } from './deepLinks';

const MATCH_ID = '0b9f6f0e-5d1c-4a57-9d0c-3f1f6f1a2b3c';

describe('parseDeepLink', () => {
  it('opens a match by id', () => {
    expect(parseDeepLink(`rondo://matches/${MATCH_ID}`)).toEqual({
      name: 'MatchDetail',
      params: { matchId: MATCH_ID },
    });
  });

  it('ignores letter case, a trailing slash and a query', () => {
    expect(parseDeepLink(`RONDO://Matches/${MATCH_ID.toUpperCase()}/?from=chat`)).toEqual({
      name: 'MatchDetail',
      params: { matchId: MATCH_ID },
    });
  });

  it('opens a shared web link, without using its public token', () => {
    expect(parseDeepLink(`https://rondo.example/app/matches/${MATCH_ID}?token=aB3_dE6-gH9`)).toEqual({
      name: 'MatchDetail',
      params: { matchId: MATCH_ID },
    });
  });

  it('keeps the letter case of an invite token', () => {
    expect(parseDeepLink('rondo://invites/aB3_dE6-gH9')).toEqual({
      name: 'TeamInvite',
      params: { token: 'aB3_dE6-gH9' },
    });
  });

  it.each(['rondo://matches/42', 'rondo://matches/..%2Fme', 'rondo://unknown', 'rondo://', 'mailto:matches', ''])(
    'returns null for "%s"',
    url => {
      expect(parseDeepLink(url)).toBeNull();
    },
  );
});
