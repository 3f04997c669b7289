import { getApiUrl, type Player } from './api';

/** `targetPath` is `/matches/<id>` or `/tournaments/<id>`. */
export async function createPublicUrl(player: Player, targetPath: string) {
  return `${getApiUrl()}/app/${(await player.put(`/public-links${targetPath}`)).path}`;
}
