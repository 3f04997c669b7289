import { IMAGE_MAX_BYTES } from '@rondo/football-rules/media';
import { DAY_MS } from '@rondo/football-rules/time';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { deleteUnusedMedia } from '../../src/routes/media/service';
import { createImage, uploadImage } from '../support/media';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';

const server = setUpTestServer();

async function uploadAsNewPlayer(content: Buffer) {
  return uploadImage(server, await server.createPlayer(), content);
}

async function readStoredMetadata(content: Buffer) {
  const { body } = await uploadAsNewPlayer(content);
  return sharp((await server.app.inject(body.url)).rawPayload).metadata();
}

describe('uploading an image', () => {
  it.each(['jpeg', 'png', 'webp'])('stores %s as WebP of at most 512 pixels a side', async format => {
    const metadata = await readStoredMetadata(await createImage(2000, 1000).toFormat(format).toBuffer());

    expect(metadata).toMatchObject({ format: 'webp', width: 512, height: 256 });
  });

  it('applies the EXIF orientation', async () => {
    const content = await createImage(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await readStoredMetadata(content)).toMatchObject({ width: 100, height: 200 });
  });

  it('removes the location and other metadata', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } });

    expect(await readStoredMetadata(await image.jpeg().toBuffer())).not.toHaveProperty('exif');
  });

  it('serves the image without a token, as immutable', async () => {
    const { body } = await uploadAsNewPlayer(await createImage().png().toBuffer());

    expect((await server.createClient().get(body.url)).headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('accepts a file of exactly 10 MB', async () => {
    const content = Buffer.concat([await createImage().jpeg().toBuffer()], IMAGE_MAX_BYTES);

    expect((await uploadAsNewPlayer(content)).status).toBe(200);
  });

  it('accepts exactly 50 megapixels', async () => {
    expect((await uploadAsNewPlayer(await createImage(10_000, 5000).jpeg().toBuffer())).status).toBe(200);
  });
});

describe('refusing an upload', () => {
  it('requires a signed-in player', async () => {
    const response = await uploadImage(server, server.createClient(), await createImage().png().toBuffer());

    expect(response.status).toBe(401);
  });

  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['GIF', () => createImage().gif().toBuffer()],
  ])('answers 415 for %s', async (_name, createContent) => {
    const response = await uploadAsNewPlayer(await createContent());

    expect(response).toMatchObject({ status: 415, body: { code: 'IMAGE_FORMAT_UNSUPPORTED' } });
  });

  it('answers 400 for a truncated image', async () => {
    const noise = sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });
    const content = await noise.jpeg().toBuffer();

    const response = await uploadAsNewPlayer(content.subarray(0, content.length / 2));

    expect(response).toMatchObject({ status: 400, body: { code: 'IMAGE_CORRUPT' } });
  });

  it('answers 413 above 10 MB', async () => {
    const response = await uploadAsNewPlayer(Buffer.alloc(IMAGE_MAX_BYTES + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'IMAGE_TOO_LARGE' } });
  });

  it('answers 413 above 50 megapixels', async () => {
    const response = await uploadAsNewPlayer(await createImage(10_000, 5001).jpeg().toBuffer());

    expect(response).toMatchObject({ status: 413, body: { code: 'IMAGE_TOO_LARGE' } });
  });

  it('answers 400 for a body that is not multipart', async () => {
    const player = await server.createPlayer();

    expect(await player.post('/media', {})).toMatchObject({ status: 400, body: { code: 'IMAGE_MISSING' } });
  });
});

describe('setting the profile photo', () => {
  async function createPlayerWithUpload() {
    const player = await server.createPlayer();
    const { body } = await uploadImage(server, player, await createImage().png().toBuffer());
    return { player, photoUrl: body.url };
  }

  it("stores the URL of the player's own upload", async () => {
    const { player, photoUrl } = await createPlayerWithUpload();

    await player.put('/me/photo', { photoUrl });

    expect((await player.get('/me')).body.photoUrl).toBe(photoUrl);
  });

  it('stops serving the photo once the account is deleted', async () => {
    const { player, photoUrl } = await createPlayerWithUpload();
    await player.put('/me/photo', { photoUrl });

    await player.delete('/me');

    expect((await server.app.inject(photoUrl)).statusCode).toBe(404);
  });

  it('removes the photo for null', async () => {
    const { player, photoUrl } = await createPlayerWithUpload();
    await player.put('/me/photo', { photoUrl });

    expect((await player.put('/me/photo', { photoUrl: null })).body.photoUrl).toBeNull();
  });

  it("refuses another player's upload", async () => {
    const { photoUrl } = await createPlayerWithUpload();
    const otherPlayer = await server.createPlayer();

    expect((await otherPlayer.put('/me/photo', { photoUrl })).body.code).toBe('MEDIA_NOT_FOUND');
  });

  it.each(['https://images.example/a.png', '/media/3f0c1d52-7a41-4b6e-9d20-5c8e7f1a2b34', ''])(
    'refuses the URL "%s"',
    async photoUrl => {
      const player = await server.createPlayer();

      expect((await player.put('/me/photo', { photoUrl })).body.code).toBe('MEDIA_NOT_FOUND');
    },
  );
});

describe('the clean-up job', () => {
  async function uploadAndCleanUp(player, assignImage, ageMs = DAY_MS + 1) {
    const { body } = await uploadImage(server, player, await createImage().png().toBuffer());
    await assignImage(body.url);
    server.clock.advance(ageMs);
    await deleteUnusedMedia(server.context);
    return (await player.get(body.url)).status;
  }

  it('deletes an image that nothing has used for a day', async () => {
    expect(await uploadAndCleanUp(await server.createPlayer(), () => {})).toBe(404);
  });

  it('keeps a new upload', async () => {
    expect(await uploadAndCleanUp(await server.createPlayer(), () => {}, 0)).toBe(200);
  });

  it('keeps a profile photo', async () => {
    const player = await server.createPlayer();

    expect(await uploadAndCleanUp(player, photoUrl => player.put('/me/photo', { photoUrl }))).toBe(200);
  });

  it('keeps a team badge', async () => {
    const { id, owner } = await createTeam(server);

    expect(await uploadAndCleanUp(owner, badgeUrl => owner.put(`/teams/${id}/badge`, { badgeUrl }))).toBe(200);
  });
});
