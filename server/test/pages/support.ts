/** Returns the paths of the public link of `targetPath`, which is `/matches/<id>` or `/tournaments/<id>`. */
export async function createPublicLink(player, targetPath: string) {
  const { path } = (await player.put(`/public-links${targetPath}`)).body;
  const token = path.split('token=')[1];
  return { pagePath: `/app/${path}`, contentPath: `/live/${token}/content`, imagePath: `/live/${token}/preview.jpg` };
}
