import { z } from 'zod';
import { idSchema } from '../../http/schemas';

export const linkTargetSchema = z.object({ kind: z.enum(['matches', 'tournaments']), id: idSchema });

export const publicLinkSchema = z
  .object({
    path: z.string().describe('The deep link path with its token. The link is `<server>/app/<path>`.'),
    canRevoke: z.boolean(),
  })
  .meta({ id: 'PublicLink' });

export type LinkTarget = z.infer<typeof linkTargetSchema>;
export type PublicLink = z.infer<typeof publicLinkSchema>;
