import sharp from 'sharp';
import type { TestServer } from './testServer';

export function createImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function uploadImage(server: TestServer, client: { headers: object }, content: Buffer) {
  const formData = new FormData();
  formData.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  const response = await fetch(`${server.url}/media`, { method: 'POST', headers: client.headers, body: formData });
  return { status: response.status, body: await response.json() };
}
