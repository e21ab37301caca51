import { decodeMgrs } from '../../src/lib/coordinates/mgrs';
import type { PrecisionDigits } from '../../src/lib/coordinates/types';
import type { LayerColor, WaypointDraft } from '../../src/lib/waypoints';
import type { AppDriver } from './appDriver';

/** `folderId`, `parentId` and `layerId` hold names here; seeding replaces them with the generated ids. */
const LAYERS: { name: string; color: LayerColor; isVisible: boolean }[] = [
  { name: 'Clues', color: 'amber', isVisible: true },
  { name: 'Water', color: 'green', isVisible: false },
];
const FOLDERS = [
  { name: 'Search area B', parentId: null, isExpanded: true },
  { name: 'Winter exercise', parentId: null, isExpanded: false },
  { name: 'Night leg', parentId: 'Winter exercise', isExpanded: true },
];

/** `digits` is an easting and a northing in square 30U VC, such as "7125 4790". */
function createDraft(name: string, digits: string, symbolCode: string, fields: Partial<WaypointDraft>): WaypointDraft {
  const [easting, northing] = digits.split(' ');
  const { position } = decodeMgrs({ zone: 30, band: 'U', square: 'VC', easting, northing }, 'mgrs');
  if (!position) throw new Error(`digits ${digits} name no position in 30U VC.`);
  return { name, position, precisionDigits: easting.length as PrecisionDigits, symbolCode, ...fields };
}

const inSearchArea = { folderId: 'Search area B' };
const WAYPOINTS = [
  createDraft('Control', '68924 47615', 'friendly-unit', { ...inSearchArea, altitudeM: 612, source: 'averaged' }),
  createDraft('Aid post', '69385 49402', 'friendly-medical', inSearchArea),
  createDraft('CP 1', '7125 4790', 'friendly-infantry', { ...inSearchArea, source: 'scan' }),
  createDraft('LZ', '7210 4655', 'neutral-unit', inSearchArea),
  createDraft('Glove found', '7342 4691', 'unknown-unit', {
    ...inSearchArea,
    layerId: 'Clues',
    note: 'Red left glove beside the stream, 20 m below the path. Marked with tape.',
  }),
  createDraft('Spring', '6960 4720', 'water', { ...inSearchArea, layerId: 'Water' }),
  createDraft('OP North', '7056 4901', 'friendly-reconnaissance', { folderId: 'Winter exercise' }),
  createDraft('Cairn', '7401 4832', 'summit', { folderId: 'Winter exercise' }),
  createDraft('Bivouac', '684 465', 'camp', { folderId: 'Night leg' }),
];

/** Stores nine waypoints around the start position, in three folders and three layers. Returns their ids by name. */
export function seedSampleWaypoints({ evaluate }: Pick<AppDriver, 'evaluate'>): Promise<Record<string, string>> {
  return evaluate(
    async (romer, sample) => {
      const { folders, layers, waypoints } = romer.runtime.stores;
      const idsByName = new Map<string | null | undefined, string>();
      await layers.getState().updateLayer('default', { name: 'Team' });
      for (const { name, color, isVisible } of sample.layers) {
        const { id } = await layers.getState().createLayer(name, color);
        await layers.getState().updateLayer(id, { isVisible });
        idsByName.set(name, id);
      }
      for (const { name, parentId, isExpanded } of sample.folders) {
        const { id } = await folders.getState().createFolder(name, idsByName.get(parentId));
        await folders.getState().updateFolder(id, { isExpanded });
        idsByName.set(name, id);
      }
      const drafts = sample.waypoints.map((draft) => ({
        ...draft,
        folderId: idsByName.get(draft.folderId),
        layerId: idsByName.get(draft.layerId),
      }));
      const createdWaypoints = await waypoints.getState().createWaypoints(drafts);
      return Object.fromEntries(createdWaypoints.map(({ name, id }) => [name, id]));
    },
    { layers: LAYERS, folders: FOLDERS, waypoints: WAYPOINTS },
  );
}
