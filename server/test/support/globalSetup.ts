import { startPostgres } from './postgres';

/** With TEST_DATABASE=postgres, every test server gets a database of its own on one PostgreSQL. */
export default async function setup() {
  if (process.env.TEST_DATABASE !== 'postgres') return;
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
