import { startServers } from './startServers';

export default function setUpScreenshots() {
  return startServers(['dev/isolatedApiHost.ts']);
}
