import { existsSync, mkdirSync } from 'node:fs';
import { dataPaths, type Config } from '../config';
import { schemaVersion } from '../db/migrate';
import { openDatabase } from '../db/open';
import type { Db } from '../db/tables';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import { backUp } from '../services/backup/backup';
import type { Progress, Totals } from '../services/backup/layout';
import { checkBackup, restore } from '../services/backup/restore';

const count = new Intl.NumberFormat('en').format;
const describe = ({ rows, files, bytes }: Totals) =>
  `${rows > 0 ? `${count(rows)} rows, ` : ''}${count(files)} files, ${(bytes / 1e6).toFixed(1)} MB`;

/** A line for each stage, and one every two seconds within it. */
function printProgress(): Progress {
  let last = { doing: '', at: 0 };
  return (doing, totals) => {
    if (doing === last.doing && Date.now() - last.at < 2000) return;
    console.log(doing === last.doing ? `  ${describe(totals)}` : `${doing}…`);
    last = { doing, at: Date.now() };
  };
}

/** Opens the data as it is, with no upgrade. A mistyped DATA_DIR must not pass as an empty, healthy one. */
export async function openExisting(config: Config): Promise<Db> {
  const { signingKey, sqlite } = dataPaths(config);
  if (!existsSync(config.databaseUrl ? signingKey : sqlite))
    throw new OperatorError(
      `There is no data in ${config.dataDir}. Set DATA_DIR and DATABASE_URL as the server has them.`,
    );
  const db = openDatabase(config, createLog());
  if ((await schemaVersion(db)) === 0)
    throw new OperatorError('This database is empty. Check DATA_DIR and DATABASE_URL.');
  return db;
}

export async function backupCommand(config: Config, file: string, overwrite: boolean): Promise<void> {
  if (!overwrite && existsSync(file))
    throw new OperatorError(`${file} already exists. Choose another name, or add --overwrite.`);
  const db = await openExisting(config);
  const totals = await backUp(db, config, file, printProgress());
  await db.destroy();
  console.log(`Backed up ${describe(totals)} to ${file}`);
}

export async function restoreCommand(config: Config, file: string, overwrite: boolean): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`);
  const progress = printProgress();
  const { schema, createdAt } = await checkBackup(file, progress);
  mkdirSync(dataPaths(config).files, { recursive: true, mode: 0o700 });
  const db = openDatabase(config, createLog());
  const totals = await restore(db, config, { file, schema, overwrite }, progress);
  await db.destroy();
  console.log(`Restored ${describe(totals)}, as of ${createdAt}. Run "waste-tracking verify" to check the records.`);
}
