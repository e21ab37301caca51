import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { chooseOption, enterCoordinate, openConvert } from '../support/convert';
import { pressButton } from '../support/renderApp';

const LONDON = '51.5, -0.12';
const LONDON_MGRS = '30U XC 99889 09362';

/** The USNG row further down has the same text as an MGRS result on WGS 84. */
function getMainResult(text: string) {
  return screen.getAllByText(text)[0];
}

describe('Convert', () => {
  it('acceptance check 2: shows OSGB36 and MGRS results for 51.5, −0.12 and copies a row', async () => {
    const { services } = await openConvert();
    enterCoordinate('51.5, −0.12');

    expect(getMainResult(LONDON_MGRS)).toBeVisible();
    expect(screen.getByText('MGRS · WGS 84')).toBeVisible();
    expect(screen.getByText('TQ 30591 79571')).toBeVisible();
    expect(screen.getByText(/^OSGB36 · Great Britain/)).toBeVisible();
    await pressButton('Copy British grid');
    await screen.findByText('Copied');
    expect(await services.clipboard.getText()).toBe('TQ 30591 79571');
  });

  it('names the datum in a shared row that is not on WGS 84', async () => {
    const { services } = await openConvert({ settings: { format: 'dd' } });
    enterCoordinate(LONDON);
    await chooseOption('Datums');
    await pressButton('Share OSGB36 · Great Britain');
    await waitFor(() =>
      expect(services.share.sharedTexts).toEqual(['51.499489°N 0.118393°W (OSGB36 · Great Britain)']),
    );
  });

  it('flags another datum that is outside its area', async () => {
    await openConvert();
    enterCoordinate(LONDON);
    await chooseOption('Datums');
    await pressButton('Other datum');
    await chooseOption(/NAD27 · Canada/);
    expect(await screen.findByText('Outside its area')).toBeVisible();
  });

  it('truncates the results to the chosen precision', async () => {
    await openConvert();
    enterCoordinate(LONDON);
    await pressButton(/^Precision/);
    await chooseOption(/^100\sm/);
    expect(getMainResult('30U XC 998 093')).toBeVisible();
  });

  it('says that a finer result is the centre of the entered square', async () => {
    await openConvert();
    enterCoordinate('30U XC 998 093');
    expect(screen.getByText(/Centre of the square .30U XC 998 093/)).toBeVisible();
  });

  it('converts the chosen one of several pasted coordinates', async () => {
    const { services } = await openConvert();
    await services.clipboard.setText(`RV 30U VC 7125 4790\nLZ ${LONDON}`);
    await pressButton('Paste');
    await chooseOption(/Decimal degrees/);
    expect(getMainResult(LONDON_MGRS)).toBeVisible();
  });

  it('saves a six-figure grid as a waypoint of that precision', async () => {
    const { stores } = await openConvert();
    enterCoordinate('30U XC 998 093');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'New waypoint' });
    await pressButton('Save');
    await waitFor(() => expect(stores.waypoints.getState().waypoints).toMatchObject([{ precisionDigits: 3 }]));
  });

  it('fills the field from an example', async () => {
    await openConvert();
    await pressButton(/British grid$/);
    expect(screen.getByLabelText('Coordinate')).toHaveDisplayValue('NN 166 712');
  });

  it('offers a finished conversion again after a restart', async () => {
    const { services, stores } = await openConvert();
    enterCoordinate(LONDON_MGRS);
    fireEvent(screen.getByLabelText('Coordinate'), 'blur');
    await waitFor(() => expect(stores.conversions.getState().recentConversions).toHaveLength(1));
    screen.unmount();

    await openConvert({ services });
    await pressButton(/MGRS · WGS 84$/);
    expect(screen.getByLabelText('Coordinate')).toHaveDisplayValue(LONDON_MGRS);
  });

  it('omits a recent conversion whose datum was deleted', async () => {
    const { stores } = await openConvert();
    const conversion = { text: LONDON_MGRS, format: 'mgrs', datumId: 'deleted', localGridId: null } as const;
    await act(() => stores.conversions.getState().addConversion(conversion));
    expect(screen.queryByText(LONDON_MGRS)).toBeNull();
  });
});
