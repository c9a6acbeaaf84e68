import type { Context } from '../context';
import type { Db } from '../db/tables';

export type FollowUp = () => Promise<unknown>;

const runningByDb = new WeakMap<Db, Set<Promise<void>>>();

async function runInTurn({ log }: Context, tasks: FollowUp[]): Promise<void> {
  // The write stands whatever happens to these. One at a time, so that other requests get their turn between them.
  for (const task of tasks)
    await task().catch((error: unknown) => log.error({ err: error }, 'A follow-up task failed'));
}

/** Starts the work that follows a commit, such as mail and PDFs, without holding up the reply. */
export function startFollowUps(context: Context, tasks: FollowUp[]): void {
  if (tasks.length === 0) return;
  const running = runningByDb.get(context.db) ?? new Set();
  runningByDb.set(context.db, running);
  const job = runInTurn(context, tasks).finally(() => running.delete(job));
  running.add(job);
}

/** For shutdown, and for tests that compare the stored data. */
export async function followUpsDone({ db }: Context): Promise<void> {
  const running = runningByDb.get(db);
  while (running?.size) await Promise.all(running);
}
