import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launch, openApp, openTab, PASSWORD, phone, press, restart, signIn, type, withServer } from './support/app';

const server = withServer();
const HOUR = 3_600_000;

async function companyWithBatch() {
  const company = await server.createCompany();
  await company.request();
  return company;
}

test('the refresh token is kept in the keychain, and no secret anywhere else', async () => {
  await openApp(server, (await server.createCompany()).customer);
  const [token, ...others] = phone.keychain.values();
  expect(others).toEqual([]);
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Gwen Generator');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test('a cold start with no server and an expired token opens the session, and it carries on later', async () => {
  await openApp(server, (await companyWithBatch()).customer);
  await screen.findByText('Cardboard packaging');
  await server.stop();
  await server.passTime(HOUR);

  restart();
  await screen.findByText("Can't reach server").finally(server.resume);
  expect(screen.getByRole('tab', { name: 'My waste' })).toBeTruthy();
  // By the live client's own retry, or else by this one.
  if (screen.queryByRole('button', { name: 'Retry' })) await press('Retry');
  await screen.findByText('Cardboard packaging');
});

test('storage that cannot be read at the start is no sign-out', async () => {
  await openApp(server, (await server.createCompany()).customer);
  screen.unmount();
  const getItem = jest.mocked(AsyncStorage.getItem);
  const works = getItem.getMockImplementation();
  getItem.mockRejectedValue(new Error('The database is locked'));
  launch();
  await screen.findByText('Something went wrong').finally(() => getItem.mockImplementation(works));
  await press('Retry');
  await screen.findByRole('tab', { name: 'My waste' });
});

test('a deactivated user returns to Sign in, and is told', async () => {
  const { admin, customer } = await server.createCompany();
  await openApp(server, customer);
  await admin.patch(`/users/${customer.user.id}`, { active: false });
  restart();
  await screen.findByText('Your session has ended. Sign in again to carry on.');
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test('signing out ends the session on the server, and the next user sees nothing of the last', async () => {
  const [first, second] = [await companyWithBatch(), await server.createCompany()];
  await openApp(server, first.customer);
  await screen.findByText('Cardboard packaging');
  const [refreshToken] = phone.keychain.values();
  await openTab('Profile');
  await press('Sign out');

  await signIn(second.customer);
  expect(screen.queryByText('Cardboard packaging')).toBeNull();
  await screen.findByText('No waste yet');
  expect((await server.anonymous.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

test('Sign out warns of unsent work, which is sent at the next sign-in', async () => {
  const { customer } = await server.createCompany();
  await openApp(server, customer);
  await openTab('Profile');
  await press('Contact details');
  await type('Phone', '0113 496 0123');
  await server.stop();
  try {
    await press('Save');
    await screen.findByText(/^1 unsent/);
    await press('Sign out');
    await screen.findByText(/^1 item has not been sent/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByLabelText('E-mail');
  } finally {
    await server.resume();
  }
  await signIn(customer);
  await waitFor(async () => expect((await customer.get('/me')).phone).toBe('0113 496 0123'));
});
