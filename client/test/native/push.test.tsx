import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, fireEvent } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { openApp, openTab, phone, press, restart, withServer } from './support/app';

const server = withServer();
const bell = (unread) => screen.findByRole('button', { name: `Notifications, ${unread} unread` });
const plan = async (company) => company.plan([await company.request()]);

test('a planned route raises one system notification, which a restart does not repeat', async () => {
  const company = await server.createCompany();
  await openApp(server, company.driver);
  await plan(company);
  await waitFor(() => expect(phone.notices).toHaveLength(1));
  const [first] = phone.notices;
  expect(first.content).toMatchObject({ title: 'Northern Haulage', data: { message: { kind: 'route_planned' } } });

  restart();
  await bell(1);
  await plan(company);
  await waitFor(() => expect(phone.notices).not.toEqual([]));
  expect(phone.notices.map(({ identifier }) => identifier)).not.toContain(first.identifier);
});

test('a tap opens the record and marks it read; signing out clears what is shown', async () => {
  const company = await server.createCompany();
  await openApp(server, company.customer);
  await plan(company);
  await waitFor(() => expect(phone.notices).toHaveLength(1));
  phone.tapNotice(phone.notices[0]);
  await screen.findByText(/^Pickup planned for/);
  await waitFor(async () => expect(await company.customer.get('/notifications/unread')).toEqual({ unread: 0 }));

  await press('Back');
  await openTab('Profile');
  await press('Sign out');
  await waitFor(() => expect(phone.notices).toEqual([]));
});

test('with permission denied, only the in-app list is used, and Profile says why', async () => {
  phone.notificationAnswer = 'denied';
  const company = await server.createCompany();
  await openApp(server, company.customer);
  await plan(company);
  fireEvent.press(await bell(1));
  await screen.findByText(/will be collected on/);
  await press('Back');
  await openTab('Profile');
  await screen.findByRole('button', { name: 'Open settings' });
  expect(phone.notices).toEqual([]);
});

test("Profile's switch stops system notifications, and the inbox still fills", async () => {
  const company = await server.createCompany();
  await openApp(server, company.customer);
  await openTab('Profile');
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(Switch)), 'valueChange', false);
  await waitFor(async () => expect((await company.customer.get('/me')).notificationsEnabled).toBe(false));
  await waitFor(async () => expect(await AsyncStorage.getItem('account')).toContain('"notificationsEnabled":false'));
  await plan(company);
  await bell(1);
  expect(phone.notices).toEqual([]);
});
