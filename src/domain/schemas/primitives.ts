import { z } from 'zod';

/** Ids appear in storage keys and archive entry names, so they contain no separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

export const timestampSchema = z.iso.datetime();
