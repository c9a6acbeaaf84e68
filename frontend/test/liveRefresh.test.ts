import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { api } from '../src/api';
import { refreshFor } from '../src/live/refresh';

const idOf = (n) => String(n).padStart(6, '0');
const LIST = { name: 'listRequests', args: { limit: 5 } };

/** A cache over a table of requests that is paged as the server pages it. */
function setUp(count) {
  const table = new Map(Array.from({ length: count }, (_, i) => [idOf(i * 10), { id: idOf(i * 10), version: 1 }]));
  const newestFirst = () => [...table.values()].sort((a, b) => b.id.localeCompare(a.id));
  const call = vi.fn(async (_name, { id, cursor = '~', limit }) => {
    if (id) return table.get(id);
    const rows = newestFirst().filter((row) => row.id < cursor);
    return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? rows[limit - 1].id : null };
  });
  const store = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (defaults) => defaults({ thunk: { extraArgument: { http: { call } } } }).concat(api.middleware),
  });
  async function openList(pages) {
    await store.dispatch(api.endpoints.pages.initiate(LIST));
    for (let i = 1; i < pages; i++) await store.dispatch(api.endpoints.pages.initiate(LIST, { direction: 'forward' }));
    call.mockClear();
  }
  const shown = () =>
    api.endpoints.pages
      .select(LIST)(store.getState())
      .data.pages.flatMap((page) => page.items);
  const announce = (...ids) =>
    store.dispatch(refreshFor({ type: 'changes', changes: ids.map((id) => ({ resource: 'requests', id })) }));
  return { table, newestFirst, call, store, openList, shown, announce };
}

test('a message re-reads its own record and its lists, and nothing else', async () => {
  const { store, call, openList, announce } = setUp(3);
  const read = (name, id) => store.dispatch(api.endpoints.read.initiate({ name, args: { id } }));
  await Promise.all([read('getRequest', idOf(0)), read('getRequest', idOf(10)), read('getRoute', idOf(0))]);
  await openList(1);
  announce(idOf(0));
  await vi.waitFor(() => expect(call).toHaveBeenCalledTimes(2));
  expect(call.mock.calls.map(([name, { id }]) => [name, id]).sort()).toEqual([
    ['getRequest', idOf(0)],
    ['listRequests', undefined],
  ]);
});

test('a list of a hundred pages re-reads only the page that changed', async () => {
  const { table, call, openList, shown, announce } = setUp(600);
  await openList(100);
  table.set(idOf(3000), { id: idOf(3000), version: 2 });
  announce(idOf(3000), idOf(0));
  await vi.waitFor(() => expect(shown()).toContainEqual({ id: idOf(3000), version: 2 }));
  expect(shown()).toHaveLength(500);
  expect(call).toHaveBeenCalledTimes(1);
});

test('a long list matches the table after any additions, edits and removals, in bursts that overlap', () => {
  const edit = fc.record({ n: fc.nat(90).map((n) => n * 5), remove: fc.boolean() });
  const bursts = fc.array(fc.array(edit, { minLength: 1 }), { minLength: 1, maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(bursts, fc.constantFrom(4, 8), async (edits, pages) => {
      const { table, newestFirst, openList, shown, announce } = setUp(40);
      await openList(pages);
      for (const burst of edits) {
        for (const { n, remove } of burst) {
          const id = idOf(n);
          if (remove) table.delete(id);
          else table.set(id, { id, version: (table.get(id)?.version ?? 0) + 1 });
        }
        announce(...burst.map(({ n }) => idOf(n)));
        await Promise.resolve();
      }
      await vi.waitFor(() => expect(shown()).toEqual(newestFirst().slice(0, shown().length)), { interval: 2 });
    }),
    { seed: 5, numRuns: 60 },
  );
});
