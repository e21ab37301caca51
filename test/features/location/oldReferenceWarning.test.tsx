import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../src/lib/time/durations';
import { createFakeClock } from '../../fakes/device';
import { createFakeLocation } from '../../fakes/location';
import { openMoreRow, pressButton, renderApp } from '../../support/renderApp';
import { scanPage } from '../scan/scanDriver';

const WARNING = /your last position is 40\smin old/;

function createOldLocation() {
  return createFakeLocation({ fix: { timeMs: createFakeClock().getNowMs() - 40 * MINUTE_MS } });
}

describe('a partial grid that an old fix completed', () => {
  it('keeps its warning in the scanner after a new fix arrives', async () => {
    const location = createOldLocation();
    await scanPage([['Grid VC 712 479']], { services: { location } });
    await screen.findByText(WARNING);
    await act(async () => location.emitFix());
    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('keeps its warning in the assistant after a new fix arrives', async () => {
    const location = createOldLocation();
    await renderApp({ services: { location } });
    await openMoreRow('Assistant');
    fireEvent.changeText(await screen.findByLabelText('Command'), 'navigate to grid 712 479');
    await pressButton('Send');
    await screen.findByText(WARNING);
    await act(async () => location.emitFix());
    expect(screen.getByText(WARNING)).toBeVisible();
  });
});
