import type { Notification } from '@waste/core';
import { useList, useRead, useWrite } from '../api';

/** Counted up to 100. */
export function useUnreadCount(): number {
  return useRead('countUnread', {}).data?.unread ?? 0;
}

/** The signed-in user's inbox, newest first. */
export function useNotifications() {
  const { run } = useWrite('markRead');
  return {
    ...useList('listNotifications', {}),
    unread: useUnreadCount(),
    markRead: ({ id, readAt }: Notification) => void (readAt ?? run({ ids: [id] })),
    markAllRead: () => run({}),
  };
}
