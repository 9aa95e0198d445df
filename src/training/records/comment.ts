import {z} from 'zod';
import {id, instant, name, textUpTo, underHorse} from './fields';

const MAX_COMMENT_LENGTH = 500;

/** `ownerId` is the horse's owner; the writer is `authorId`. */
export const commentSchema = z.object({
  ...underHorse,
  sessionId: id,
  authorId: id,
  authorName: name,
  text: textUpTo(MAX_COMMENT_LENGTH).trim().min(1, 'Write a comment first.'),
  createdAt: instant,
});
export type Comment = z.infer<typeof commentSchema>;
