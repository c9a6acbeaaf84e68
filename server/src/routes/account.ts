import * as controller from '../controllers/account';
import type { Handlers } from '../controllers/handler';
import * as imports from '../controllers/imports';
import { getInvite, resendInvite, withInviteUrl } from '../services/accounts/invites';
import { getMe, listUsage, recordUsage, updateMe } from '../services/accounts/me';
import { facilities, generators, sites, vehicles, wasteTypes } from '../services/setup/lists';
import { getOrganization, removeLogo, setLogo, updateOrganization } from '../services/setup/organization';
import { setupCalls } from '../services/setup/records';
import { users } from '../services/setup/users';

/** Names a list's calls as its contracts do: `sites.list`, `sites.get`, and so on. */
function named<List extends string, Calls extends object>(list: List, calls: Calls) {
  return Object.fromEntries(Object.entries(calls).map(([action, call]) => [`${list}.${action}`, call])) as {
    [Action in keyof Calls & string as `${List}.${Action}`]: Calls[Action];
  };
}

const userCalls = setupCalls(users);

export const accountRoutes = {
  ...controller,
  ...imports,
  getMe,
  updateMe,
  recordUsage,
  listUsage,
  getOrganization,
  updateOrganization,
  setLogo,
  removeLogo,
  ...named('generators', setupCalls(generators)),
  ...named('sites', setupCalls(sites)),
  ...named('wasteTypes', setupCalls(wasteTypes)),
  ...named('vehicles', setupCalls(vehicles)),
  ...named('facilities', setupCalls(facilities)),
  ...named('users', userCalls),
  'users.create': async (call) => withInviteUrl(call.context, await userCalls.create(call)),
  'users.update': async (call) => withInviteUrl(call.context, await userCalls.update(call)),
  getInvite,
  resendInvite,
} satisfies Handlers;
