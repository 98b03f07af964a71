import { z } from 'zod';

import { readUserValue, writeUserValue } from '@/services/userStorage';
import { useAuthStore } from '@/stores/authStore';
import { createSerialRunner } from '@/utils/serialRunner';

const STORAGE_ENTRY = { name: 'push-log', version: 1 };

const logSchema = z
  .object({
    presentedIds: z.array(z.string()),
    /** The drop reminders that were scheduled on this device and whose server notification has not arrived. */
    reminderIds: z.array(z.string()),
    /** The server time up to which missed notifications have been fetched. */
    fetchedUntil: z.string().optional(),
  })
  .catch({ presentedIds: [], reminderIds: [] });

type PushLog = z.infer<typeof logSchema>;

const runSerially = createSerialRunner();

export async function readPushLog(): Promise<PushLog> {
  const { userId } = useAuthStore.getState();
  return logSchema.parse(userId && (await readUserValue(userId, STORAGE_ENTRY)));
}

/** Runs one update at a time, because the socket and the background task can deliver the same notification. */
export function updatePushLog(getChanges: (log: PushLog) => Promise<Partial<PushLog>>) {
  const { userId } = useAuthStore.getState();
  const hasSessionEnded = () => useAuthStore.getState().userId !== userId;
  return runSerially(async () => {
    if (!userId || hasSessionEnded()) return;
    const log = await readPushLog();
    const changes = await getChanges(log);
    if (!hasSessionEnded()) await writeUserValue(userId, STORAGE_ENTRY, { ...log, ...changes });
  });
}
