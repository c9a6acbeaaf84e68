import type { Notification as Message } from '@waste/core';
import type * as Native from './systemNotices';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

const shown = new Set<Notification>();
const listeners = new Set<(message: Message) => void>();

// Safari on a phone, and any page that is not secure, has no notifications.
const permission = async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied');

export const systemNotices: typeof Native.systemNotices = {
  permission,
  ask: async () =>
    (await permission()) === 'undetermined' ? PERMISSIONS[await Notification.requestPermission()] : permission(),
  async show(title, body, message) {
    const notice = new Notification(title, { body, tag: message.id });
    notice.onclose = () => shown.delete(notice);
    notice.onclick = () => {
      window.focus();
      listeners.forEach((listener) => listener(message));
    };
    shown.add(notice);
  },
  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  clear: async () => shown.forEach((notice) => notice.close()),
};
