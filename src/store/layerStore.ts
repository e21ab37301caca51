import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteLayer, readLayers, writeLayers } from '../db/layerRepository';
import { DEFAULT_LAYER_ID, layerSchema, nameSchema, type Layer, type LayerColor } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { WaypointStore } from './waypointStore';

export type LayerState = {
  /** In order of creation, so the default layer is first. */
  layers: Layer[];
  load: () => Promise<void>;
  createLayer: (name: string, color: LayerColor) => Promise<Layer>;
  updateLayer: (id: string, changes: Partial<Omit<Layer, 'id'>>) => Promise<void>;
  /** Moves the layer's waypoints to the default layer, which cannot be deleted. */
  deleteLayer: (id: string) => Promise<void>;
};

export type LayerStore = StoreApi<LayerState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'ids'> & { waypoints: WaypointStore };

export function createLayerStore({ database, ids, waypoints }: Dependencies): LayerStore {
  return createStore<LayerState>((set, get) => ({
    layers: [],

    async load() {
      set({ layers: await readLayers(database) });
    },

    async createLayer(name, color) {
      const layer = { id: ids.createId(), name: nameSchema.parse(name), color, isVisible: true };
      await database.runTransaction((transaction) => writeLayers(transaction, [layer]));
      await get().load();
      return layer;
    },

    async updateLayer(id, changes) {
      await database.runTransaction(async (transaction) => {
        const storedLayer = (await readLayers(transaction)).find((layer) => layer.id === id);
        await writeLayers(transaction, [layerSchema.parse({ ...storedLayer, ...changes })]);
      });
      await get().load();
    },

    async deleteLayer(id) {
      if (id === DEFAULT_LAYER_ID) throw new RangeError(`Layer ${DEFAULT_LAYER_ID} cannot be deleted.`);
      await deleteLayer(database, id);
      await waypoints.getState().reload();
      await get().load();
    },
  }));
}
