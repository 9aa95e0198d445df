import {z} from 'zod';
import {id, instant, name} from './fields';

/** An open invite (pending, with a code) or a viewer's access. Only the server writes one. */
export const shareSchema = z.object({
  id,
  horseId: id,
  ownerId: id,
  viewerId: id.nullable(),
  status: z.enum(['pending', 'active', 'revoked']),
  code: z.string().length(8).nullable(),
  /** When the code stops working. */
  expiresAt: instant.nullable(),
  paused: z.boolean(),
  /** The end of the owner's Premium. A lapse sends no event, so phones watch this time. */
  accessUntil: instant,
  horseName: name,
  ownerName: name,
  viewerName: name.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Share = z.infer<typeof shareSchema>;
