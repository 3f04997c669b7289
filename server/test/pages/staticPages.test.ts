import { LEGAL_DOCUMENTS } from '@rondo/legal-documents';
import { describe, expect, it } from 'vitest';
import { scheduleMatch } from '../matches/support';
import { setUpTestServer, startTestServer } from '../support/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = setUpTestServer({
  environment: {
    ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
    IOS_APP_ID: 'ABCDE12345.app.rondo.mobile',
    SUPPORT_EMAIL: 'help@rondo.example',
  },
});
const getPage = (path: string) => server.createClient().get(path);

describe('a link without a public token', () => {
  it.each(['matches', 'tournaments', 'teams', 'players', 'invites', 'claims'])('to %s opens the app', async kind => {
    expect((await getPage(`/app/${kind}/aB3_dE6-gH9`)).body).toContain(`href="rondo://${kind}/aB3_dE6-gH9"`);
  });

  it('reveals nothing about its match', async () => {
    const { path } = await scheduleMatch(server, await server.createPlayer());

    expect((await getPage(`/app${path}`)).body).not.toMatch(/Reds|Blues|Mabley/);
  });

  it.each(['/app/chats/aB3_dE6-gH9', '/app/teams/%22%3E%3Cscript%3E', '/app/matches/aB3_dE6-gH9?token=', '/app/teams'])(
    'gives the 404 page for %s',
    async path => {
      expect(await getPage(path)).toMatchObject({ status: 404, body: expect.stringContaining('doesn’t work') });
    },
  );
});

describe('the store pages', () => {
  it.each(['terms', 'privacy'])('show every section of the %s', async id => {
    const { body } = await getPage(`/${id}`);

    expect(body.match(/<h2>/g)).toHaveLength(LEGAL_DOCUMENTS[id].sections.length);
  });

  it.each(['/support', '/delete-account'])('give the support address on %s', async path => {
    expect((await getPage(path)).body).toContain('mailto:help@rondo.example');
  });
});

describe('the association files', () => {
  it('list the Android certificates in upper case', async () => {
    const [{ target }] = (await getPage('/.well-known/assetlinks.json')).body;

    expect(target).toMatchObject({
      package_name: 'app.rondo.mobile',
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
    });
  });

  it('give the iOS app the links under /app', async () => {
    const { applinks } = (await getPage('/.well-known/apple-app-site-association')).body;

    expect(applinks.details).toEqual([{ appIDs: ['ABCDE12345.app.rondo.mobile'], components: [{ '/': '/app/*' }] }]);
  });

  it('are absent without their settings', async () => {
    const plainServer = await startTestServer();
    const paths = ['/.well-known/assetlinks.json', '/.well-known/apple-app-site-association'];

    const responses = await Promise.all(paths.map(path => plainServer.createClient().get(path)));
    await plainServer.stop();

    expect(responses.map(response => response.status)).toEqual([404, 404]);
  });
});
