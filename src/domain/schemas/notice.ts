import { z } from 'zod';

export const MAX_NOTICE_COUNT = 20;

/** A fault during play that is reported to the next adult who passes the gate. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('audioSkipped'), text: z.string() }),
  z.object({ kind: z.literal('writeFailed'), isStorageFull: z.boolean() }),
]);
export type Notice = z.infer<typeof noticeSchema>;
