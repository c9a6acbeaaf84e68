import type { SheetStop } from '@waste/core';
import type { Ports } from '../outbox/ports';
import type { OfflineStore } from '../outbox/store';
import { draftId, isBlank, newDraft, remainderOf, withStop, type Draft } from './draft';

/** The stored collection forms. */
export function createDrafts({ drafts, outbox }: OfflineStore, { http, photos }: Pick<Ports, 'http' | 'photos'>) {
  const find = (id: string) => drafts.rows().find((draft) => draft.id === id);

  function takeOut(draft: Draft, stopIds: string[]): void {
    const rest = remainderOf(draft, stopIds, http.newId);
    drafts.change(rest ? { put: [rest] } : { drop: [draft.id] });
  }

  /** Takes out the stops whose collections are in the outbox. Their photo files now belong to those items. */
  function dropConfirmed(): void {
    const isQueued = (clientId: string) => outbox.rows().some((item) => item.id === clientId);
    for (const draft of drafts.rows()) {
      const confirmed = draft.lines.filter((line) => isQueued(line.clientId)).map((line) => line.stopId);
      if (confirmed.length > 0) takeOut(draft, confirmed);
    }
  }

  // A kill between storing a collection and removing its draft leaves both.
  dropConfirmed();

  return {
    find,
    dropConfirmed,
    save: drafts.save,

    /** Opens a stop's form, with whatever was entered at its site before. */
    open(stop: SheetStop): Draft {
      const begun = find(draftId(stop));
      const draft = begun && !isBlank(begun) ? withStop(begun, stop, http.newId) : newDraft(stop, http.newId);
      const opened = { ...draft, openStopId: stop.id };
      drafts.change({ put: [opened] });
      return opened;
    },

    /** Does nothing once the draft is gone, so that a late change cannot bring back a confirmed form. */
    update(id: string, change: (draft: Draft) => Draft): void {
      const draft = find(id);
      if (draft) drafts.change({ put: [change(draft)] });
    },

    leave(id: string): void {
      const draft = find(id);
      if (draft) drafts.change(isBlank(draft) ? { drop: [id] } : { put: [{ ...draft, openStopId: null }] });
    },

    /** Forgets what was entered for a stop that is not collected after all. */
    async discard(stop: SheetStop): Promise<void> {
      const draft = find(draftId(stop));
      const line = draft?.lines.find(({ stopId }) => stopId === stop.id);
      if (!draft || !line) return;
      takeOut(draft, [stop.id]);
      await drafts.save();
      await Promise.all(line.photos.map((photo) => photos.remove(photo.id)));
    },
  };
}
