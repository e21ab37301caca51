import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { GlanceSnapshot } from '../lib/glance/snapshot';
import type { FilesService } from '../services/files';
import type { GlanceService } from '../services/glance';
import { getGlanceColorSchemes } from '../theme/glanceTheme';
import { AndroidWidget } from './widgets/AndroidWidget';
import { createGlanceFile } from './widgets/glanceFile';

const WIDGET_NAMES = ['GridWidget', 'TargetWidget'];
/** Android sets no budget, but each update draws and stores an image. */
const WIDGET_INTERVAL_MS = 15_000;

function renderCard(snapshot: GlanceSnapshot, { widgetName, width, height }: WidgetInfo): WidgetRepresentation {
  const { light, dark } = getGlanceColorSchemes(snapshot.nightMode);
  const props = {
    card: widgetName === 'GridWidget' ? snapshot.grid : snapshot.target,
    lastKnownLabel: snapshot.labels.lastKnown,
    size: { width, height },
    nowMs: Date.now(),
  };
  return { light: <AndroidWidget {...props} colors={light} />, dark: <AndroidWidget {...props} colors={dark} /> };
}

async function updateWidgets(snapshot: GlanceSnapshot): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderCard(snapshot, widgetInfo) });
  }
}

export function createGlanceService(files: FilesService): GlanceService {
  return {
    ...createGlanceFile(files),
    surfaces: [{ updateIntervalMs: WIDGET_INTERVAL_MS, show: updateWidgets }],
    setSnapshotProvider: (getSnapshot) =>
      registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
        renderWidget(renderCard(await getSnapshot(), widgetInfo)),
      ),
    // There is no watch app for Android.
    setWatchMessageHandler: () => undefined,
  };
}
