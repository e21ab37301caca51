import type { AppDriver } from './appDriver';
import { seedSampleWaypoints } from './sampleWaypoints';

const ROUTES = {
  'Ridge sweep': ['Control', 'CP 1', 'LZ', 'Glove found', 'Cairn'],
  'Casualty evacuation': ['Glove found', 'CP 1', 'Aid post'],
  'Night patrol': ['Bivouac', 'Spring', 'OP North', 'Aid post', 'Control', 'Bivouac'],
};

/** Stores the sample waypoints and three routes between them. Returns the ids of both by name. */
export async function seedSampleRoutes(app: Pick<AppDriver, 'evaluate'>): Promise<Record<string, string>> {
  const waypointIds = await seedSampleWaypoints(app);
  const drafts = Object.entries(ROUTES).map(([name, stopNames]) => ({
    name,
    stops: stopNames.map((stopName) => ({ waypointId: waypointIds[stopName], shape: null })),
  }));
  const routeIds = await app.evaluate(async (romer, routeDrafts) => {
    const routes = await Promise.all(
      routeDrafts.map((draft) => romer.runtime.stores.routes.getState().saveRoute(draft)),
    );
    return Object.fromEntries(routes.map(({ name, id }) => [name, id]));
  }, drafts);
  return { ...waypointIds, ...routeIds };
}
