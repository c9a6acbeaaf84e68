import type { Context } from '../../context';
import { deleteExpired } from '../../models/sessions';
import { sendDueMail } from './mail';

const MAIL_EVERY_MS = 5_000;
const SWEEP_EVERY_MS = 60 * 60_000;

/** Retries mail, and clears expired links, sessions and counts. Returns the function that stops it. */
export function startAccountUpkeep(context: Context): () => void {
  let stopped = false;
  function repeat(task: () => Promise<void>, everyMs: number): void {
    const run = async () => {
      if (stopped) return;
      await task().catch((error: unknown) => stopped || context.log.warn({ err: error }, 'Account upkeep failed'));
      repeat(task, everyMs);
    };
    setTimeout(run, everyMs).unref();
  }
  repeat(() => sendDueMail(context), MAIL_EVERY_MS);
  repeat(() => deleteExpired(context.db, context.clock().toISOString()), SWEEP_EVERY_MS);
  return () => void (stopped = true);
}
