import type { Caller } from '../context';
import type { Db } from '../db/tables';
import { matching } from './paging';
import { scopeOf } from './scope';

const PHOTOS_SAMPLED = 8;

/** How many manifests and photos a period holds, with the keys of a few of those photos. */
export async function measurePeriod(db: Db, caller: Caller, { from, to }: { from: string; to: string }) {
  const manifests = matching(db.selectFrom('manifests'), 'manifests', scopeOf(caller))
    .where('manifests.date', '>=', from)
    .where('manifests.date', '<=', to);
  const photos = manifests
    .innerJoin('lines', 'lines.manifestId', 'manifests.id')
    .innerJoin('photos', 'photos.batchId', 'lines.batchId');
  const count = db.fn.countAll<number>().as('count');
  return {
    manifests: (await manifests.select(count).executeTakeFirstOrThrow()).count,
    photos: (await photos.select(count).executeTakeFirstOrThrow()).count,
    sample: (await photos.select('photos.storagePath').limit(PHOTOS_SAMPLED).execute()).map((row) => row.storagePath),
  };
}
