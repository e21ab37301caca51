import 'expo';

import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../../App';
import { getRuntime, type Runtime } from '../../src/shell/runtime';
import { createPreviewServices } from './createPreviewServices';
import { deferMapView } from './deferMapView';
import { emulateDirectionStyles } from './emulation/directionStyles';
import { emulateInputFocus } from './emulation/inputFocus';
import { emulateLayoutDirection, LayoutDirectionRoot } from './emulation/layoutDirection';
import { emulateTextScale } from './emulation/textScale';
import { consumeLaunchOptions, type LaunchOptions } from './launchOptions';
import { Panel } from './panel/Panel';
import { createPreviewApi } from './previewApi';
import { eraseAppData, restartPreview } from './restartPreview';
import { persistSimulator } from './simulator/persistSimulator';
import { simulator } from './simulator/simulator';
import { openFileStorage, type FileStorage } from './standIns/fileStorage';

async function storeLaunchOptions(runtime: Runtime, { settings, isFirstLaunch }: LaunchOptions): Promise<void> {
  if (!isFirstLaunch) await runtime.services.flags.set('hasSeenWelcome');
  if (!settings) return;
  await runtime.start();
  await runtime.stores.settings.getState().update(settings);
}

/** Renders the panel into the outer page. There is none when app.html is opened directly. */
function renderPanel(storage: FileStorage): void {
  const container = window.parent.document.getElementById('panel');
  if (!container) return;
  const eraseData = (): void => void eraseAppData(storage).then(restartPreview);
  createRoot(container).render(<Panel frame={window.frameElement as HTMLElement} onEraseData={eraseData} />);
}

async function startPreview(): Promise<void> {
  const storage = await openFileStorage();
  const launchOptions = consumeLaunchOptions();
  persistSimulator();
  if (launchOptions) {
    await eraseAppData(storage);
    simulator.setState({ ...simulator.getInitialState(), ...launchOptions.simulator });
  }
  // As on a phone, an inactive tab is then not displayed.
  enableScreens();
  emulateLayoutDirection();
  emulateDirectionStyles();
  emulateTextScale();
  emulateInputFocus();
  renderPanel(storage);

  const services = createPreviewServices(storage);
  if (launchOptions?.isMapDeferred) services.mapView = deferMapView(services.mapView);
  const runtime = getRuntime(services);
  if (launchOptions) await storeLaunchOptions(runtime, launchOptions);
  window.romer = createPreviewApi(runtime);
  // An error that a boundary catches is still reported as a page error, which fails a browser test.
  createRoot(document.getElementById('root') as HTMLElement, { onCaughtError: (error) => reportError(error) }).render(
    <LayoutDirectionRoot>
      <App services={services} />
    </LayoutDirectionRoot>,
  );
}

void startPreview();
