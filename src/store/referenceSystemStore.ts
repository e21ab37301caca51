import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlExecutor } from '../db/database';
import { deleteCustomDatum, readCustomDatums, writeCustomDatum } from '../db/datumRepository';
import { deleteLocalGrid, readLocalGrids, writeLocalGrid } from '../db/localGridRepository';
import { readSettings, writeSettings } from '../db/settingsRepository';
import type { FormatOptions } from '../lib/coordinates';
import {
  buildFormatOptions,
  datumDraftSchema,
  findDatum,
  getSettingsAfterDeletion,
  localGridDraftSchema,
  type DatumDraft,
  type LocalGridDraft,
  type ReferenceSystems,
} from '../lib/referenceSystems';
import type { StoreDependencies } from './dependencies';
import type { SettingsStore } from './settingsStore';

export type ReferenceSystemState = ReferenceSystems & {
  load: () => Promise<void>;
  /** Creates a datum, or replaces the one with `id`. Resolves to its id; rejects a value out of range. */
  saveDatum: (draft: DatumDraft, id?: string) => Promise<string>;
  /** Also deletes the local grids on the datum, and resets the settings that name any of them. */
  deleteDatum: (id: string) => Promise<void>;
  /** Creates a grid, or replaces the one with `id`. Resolves to its id; rejects a value out of range. */
  saveLocalGrid: (draft: LocalGridDraft, id?: string) => Promise<string>;
  /** Also resets the format setting if it is this grid. */
  deleteLocalGrid: (id: string) => Promise<void>;
};

export type ReferenceSystemStore = StoreApi<ReferenceSystemState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'ids'> & { settings: SettingsStore };

export function createReferenceSystemStore({ database, ids, settings }: Dependencies): ReferenceSystemStore {
  return createStore<ReferenceSystemState>((set, get) => {
    async function deleteAndResetSettings(
      deletedIds: string[],
      deleteRows: (transaction: SqlExecutor) => Promise<void>,
    ): Promise<void> {
      await database.runTransaction(async (transaction) => {
        await deleteRows(transaction);
        await writeSettings(transaction, getSettingsAfterDeletion(await readSettings(transaction), deletedIds));
      });
      await settings.getState().load();
      await get().load();
    }

    return {
      customDatums: [],
      localGrids: [],

      async load() {
        const customDatums = await readCustomDatums(database);
        set({ customDatums, localGrids: await readLocalGrids(database, customDatums) });
      },

      async saveDatum(draft, id = ids.createId()) {
        await database.runTransaction((transaction) =>
          writeCustomDatum(transaction, id, datumDraftSchema.parse(draft)),
        );
        await get().load();
        return id;
      },

      deleteDatum(id) {
        const gridIds = get().localGrids.flatMap((grid) => (grid.datum.id === id ? grid.id : []));
        return deleteAndResetSettings([id, ...gridIds], (transaction) => deleteCustomDatum(transaction, id));
      },

      async saveLocalGrid(draft, id = ids.createId()) {
        const validDraft = localGridDraftSchema.parse(draft);
        if (!findDatum(draft.datumId, get().customDatums)) throw new RangeError(`No datum has id "${draft.datumId}".`);
        await database.runTransaction((transaction) => writeLocalGrid(transaction, id, validDraft));
        await get().load();
        return id;
      },

      deleteLocalGrid: (id) => deleteAndResetSettings([id], (transaction) => deleteLocalGrid(transaction, id)),
    };
  });
}

/** Returns the user's format. Pass it through `resolveFormatOptions` before formatting an arbitrary position. */
export function getFormatOptions(stores: {
  settings: SettingsStore;
  referenceSystems: ReferenceSystemStore;
}): FormatOptions {
  return buildFormatOptions(stores.settings.getState().settings, stores.referenceSystems.getState());
}
