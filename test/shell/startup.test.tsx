import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices } from '../fakes';
import { createFakeFlags } from '../fakes/device';
import { pressButton, renderApp } from '../support/renderApp';

function renderWithBrokenDatabase() {
  const services = createFakeServices();
  jest.spyOn(services.databaseFile, 'open').mockRejectedValueOnce(new Error('Disk I/O error.'));
  render(<App services={services} />);
  return services;
}

describe('start-up', () => {
  it('opens the tabs after the welcome page and does not show the page again', async () => {
    const services = { ...createFakeServices(), flags: createFakeFlags({ names: [] }) };
    render(<App services={services} />);
    await pressButton('Get started');
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
    expect(await services.flags.isSet('hasSeenWelcome')).toBe(true);
  });

  it('opens the app when the welcome flag can be neither read nor written', async () => {
    const rejectCall = () => Promise.reject(new Error('Disk full.'));
    render(<App services={{ ...createFakeServices(), flags: { isSet: rejectCall, set: rejectCall } }} />);
    await pressButton('Get started');
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  it('opens the app when a retry opens the database', async () => {
    renderWithBrokenDatabase();
    await pressButton(/Retry|Try again/);
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });

  it('exports the file of a database that does not open', async () => {
    const services = renderWithBrokenDatabase();
    await pressButton('Export data file');
    expect(services.share.sharedFiles.map(({ uri }) => uri)).toEqual([services.databaseFile.getFileUri()]);
  });

  it('names the cause when the database is from a newer release', async () => {
    const services = createFakeServices();
    services.databaseFile.sqlite.pragma('user_version = 999');
    render(<App services={services} />);
    expect(await screen.findByText(/saved by a newer Romer/)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('hides the system bars in a night mode', async () => {
    const { services } = await renderApp({ settings: { nightMode: 'red' } });
    expect(services.system.setAppearance).toHaveBeenLastCalledWith('hidden', '#000000');
  });

  it('restarts right to left after the user chooses Arabic and confirms', async () => {
    const { services, stores, i18n } = await renderApp();
    await act(() => stores.settings.getState().update({ language: 'ar' }));
    await pressButton(i18n.t('shell:restart.confirm'));
    await waitFor(() => expect(services.locale.restartApp).toHaveBeenCalled());
    expect(services.locale.setRightToLeft).toHaveBeenLastCalledWith(true);
  });
});
