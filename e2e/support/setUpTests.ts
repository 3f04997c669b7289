import { startServers } from './startServers';

export default function setUpTests() {
  return startServers(['dev/main.ts', '--temporary-database', '--skip-seed']);
}
