import { useCallback, useState, type ReactElement } from 'react';

import type { Waypoint } from '../../lib/waypoints';
import { NewWaypointSheet, type NewWaypointRequest } from './NewWaypointSheet';

type NewWaypointSheetControl = {
  openNewWaypoint: (draft: NewWaypointRequest['draft'], onSaved?: (waypoint: Waypoint) => void) => void;
  /** Render it in the calling screen. */
  newWaypointSheet: ReactElement | null;
};

export function useNewWaypointSheet(): NewWaypointSheetControl {
  const [request, setRequest] = useState<NewWaypointRequest | null>(null);
  return {
    openNewWaypoint: useCallback((draft, onSaved) => setRequest({ draft, onSaved }), []),
    newWaypointSheet: request && <NewWaypointSheet {...request} onClose={() => setRequest(null)} />,
  };
}
