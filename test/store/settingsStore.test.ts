import { startRuntime } from '../support/startRuntime';

describe('settings store', () => {
  it('keeps settings across a restart', async () => {
    const { services } = await startRuntime({ settings: { format: 'utm', precisionDigits: 3 } });
    const { stores } = await startRuntime({ services });
    expect(stores.settings.getState().settings).toMatchObject({ format: 'utm', precisionDigits: 3 });
  });

  it('keeps the previous value when the write fails', async () => {
    const { services, stores } = await startRuntime();
    services.databaseFile.setReadOnly(true);
    await expect(stores.settings.getState().update({ format: 'utm' })).rejects.toBeDefined();
    expect(stores.settings.getState().settings.format).toBe('mgrs');
  });
});
