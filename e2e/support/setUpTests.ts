import { startServers } from './startServers';

export default function setUpTests() {
  return startServers(['--skip-seed']);
}
