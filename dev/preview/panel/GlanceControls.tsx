import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MARK_VERSION, MESSAGE_KEYS, type WatchMark } from '../../../src/lib/glance/watchMessages';
import { getGlanceColorSchemes } from '../../../src/theme/glanceTheme';
import { getSimulatedNowMs, reportDeviceEvent, simulator } from '../simulator/simulator';
import { openLink } from '../standIns/device';
import { glanceSurfaces } from '../standIns/glance';
import { AndroidWidgetView } from './AndroidWidgetView';

const WIDGET_SIZE = { width: 150, height: 160 };

async function markFromWatch(): Promise<void> {
  const { position, accuracyM } = simulator.getState();
  const id = crypto.randomUUID();
  const mark: WatchMark = { version: MARK_VERSION, id, ...position, accuracyM, timeMs: getSimulatedNowMs() };
  const acknowledgement = await glanceSurfaces
    .getState()
    .sendFromWatch?.({ [MESSAGE_KEYS.mark]: JSON.stringify(mark) });
  reportDeviceEvent({ source: 'Watch', text: acknowledgement?.message ?? 'No acknowledgement' });
}

export function GlanceControls(): ReactElement {
  const { snapshot, shortcuts } = useStore(glanceSurfaces);
  return (
    <>
      <div aria-label="Android widgets" style={{ display: 'flex', flexWrap: 'wrap', gap: 8, marginBottom: 8 }}>
        {snapshot &&
          [snapshot.grid, snapshot.target].map((card) => (
            <AndroidWidgetView
              key={card.url}
              card={card}
              lastKnownLabel={snapshot.labels.lastKnown}
              colors={getGlanceColorSchemes(snapshot.nightMode).light}
              size={WIDGET_SIZE}
              nowMs={getSimulatedNowMs()}
              onClick={() => openLink(card.url)}
            />
          ))}
      </div>
      {shortcuts.map(({ id, title, url }) => (
        <button key={id} onClick={() => openLink(url)}>
          Shortcut: {title}
        </button>
      ))}
      <button onClick={() => void markFromWatch()}>Mark from the watch</button>
    </>
  );
}
