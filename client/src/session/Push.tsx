import type { Notification } from '@waste/core';
import { touches, useFormat, useHttp, useLiveEvents, useSession } from '@waste/frontend';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { createLocalPush } from '../services/push/gateway';
import { systemNotices } from '../services/push/systemNotices';
import { useAccountState } from './AccountContext';

// The inbox holds every message, so a system that refuses to show one loses nothing.
const ignore = () => undefined;

/** Raises a system notification for each new message, while Profile's switch is on and the system allows it. */
export function Push() {
  const http = useHttp();
  const format = useFormat();
  const { me, organization } = useSession();
  const { installId } = useAccountState();
  const [gateway] = useState(() => createLocalPush(http));
  const token = me.notificationsEnabled ? `${me.id}@${installId}` : null;

  const open = useEffectEvent(useOpenNotification());
  const show = useEffectEvent(async (message: Notification) => {
    if ((await systemNotices.permission()) !== 'granted') return;
    await systemNotices.show(organization.name, format.phrase(message.phrase), message);
  });

  useLiveEvents((event) => void (touches(event, 'notifications') && gateway.check()));
  useEffect(() => gateway.onMessage((message) => void show(message).catch(ignore)), [gateway]);
  useEffect(() => systemNotices.onTap((message) => open(message)), []);
  useEffect(() => {
    if (!token) return;
    let current = true;
    void systemNotices
      .ask()
      .catch(ignore)
      .then(() => (current ? gateway.register(token) : undefined));
    return () => {
      current = false;
      void gateway.unregister();
      // On a shared phone, the next user must not find this one's.
      void systemNotices.clear().catch(ignore);
    };
  }, [gateway, token]);

  return null;
}
