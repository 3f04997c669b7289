import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first because it opens no browser window for each context, and so uses far less CPU.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}
