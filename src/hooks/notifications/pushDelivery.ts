import { subSeconds } from 'date-fns/subSeconds';

import type { Notification } from '@/api/generated/api.schemas';
import { getMe } from '@/api/generated/me';
import { listNotifications } from '@/api/generated/notifications';
import type { Reminder } from '@/services/pushTypes';
import { getServices, setServices } from '@/services/registry';
import type { Services } from '@/services/types';
import { restoreSession, useAuthStore } from '@/stores/authStore';
import { parseDate } from '@/utils/dates';
import { type Drop, DROP_NOTICE_SECONDS } from '@/utils/drops';

import { readPushLog, updatePushLog } from './pushLog';

const MAX_LOGGED_ID_COUNT = 200;
const MAX_MISSED_NOTIFICATION_COUNT = 5;

function buildReminderId(productLink: string | null) {
  return `drop:${productLink}`;
}

/** Presents `notification` unless this device has already presented it, or its own reminder of the same drop. */
export function presentNotification({ id, kind, payload: { title, body, link } }: Notification) {
  return updatePushLog(async (log) => {
    if (log.presentedIds.includes(id)) return {};
    const { push } = getServices();
    const presentedIds = [...log.presentedIds, id].slice(-MAX_LOGGED_ID_COUNT);
    const reminderId = buildReminderId(link);
    if (kind !== 'drop' || !log.reminderIds.includes(reminderId)) {
      await push.present({ id, title, body, link });
      return { presentedIds };
    }
    if ((await push.listPendingReminderIds()).includes(reminderId)) {
      await push.cancelReminder(reminderId);
      await push.present({ id, title, body, link });
    }
    return { presentedIds, reminderIds: log.reminderIds.filter((loggedId) => loggedId !== reminderId) };
  });
}

/** Presents the newest unread notifications since the previous call. A device's first call only records the time. */
export async function presentMissedNotifications() {
  const { fetchedUntil } = await readPushLog();
  const [me, { results }] = await Promise.all([getMe(), listNotifications({ unread: true, after: fetchedUntil })]);
  if (fetchedUntil) {
    const missedNotifications = results
      .filter(({ kind }) => !me.mutedNotificationKinds.includes(kind))
      .slice(0, MAX_MISSED_NOTIFICATION_COUNT);
    for (const notification of missedNotifications.reverse()) await presentNotification(notification);
  }
  await updatePushLog(async () => ({ fetchedUntil: results[0]?.createdAt ?? fetchedUntil ?? me.createdAt }));
}

function buildReminder({ id, title, dropStartsAt }: Drop): Reminder {
  const link = `/products/${id}`;
  return {
    id: buildReminderId(link),
    title: 'Your drop is about to start',
    body: `${title} goes on sale within 15 minutes.`,
    link,
    triggerAtMs: subSeconds(parseDate(dropStartsAt), DROP_NOTICE_SECONDS).getTime(),
  };
}

/** Replaces the device's scheduled reminders with those of `drops`. */
export function scheduleDropReminders(drops: Drop[]) {
  return updatePushLog(async (log) => {
    const { push } = getServices();
    const reminders = drops.map(buildReminder).filter(({ triggerAtMs }) => triggerAtMs > Date.now());
    const pendingIds = await push.listPendingReminderIds();
    const firedIds = log.reminderIds.filter((id) => !pendingIds.includes(id));
    for (const id of pendingIds) await push.cancelReminder(id);
    for (const reminder of reminders) await push.scheduleReminder(reminder);
    return { reminderIds: [...firedIds, ...reminders.map(({ id }) => id)] };
  });
}

/** Called by an entry point. The task restores the session itself, because a background launch does not mount `App`. */
export function defineMissedNotificationTask(services: Services) {
  services.push.defineBackgroundTask(async () => {
    setServices(services);
    if (useAuthStore.getState().status === 'loading') await restoreSession();
    if (useAuthStore.getState().status === 'signedIn') await presentMissedNotifications();
  });
}
