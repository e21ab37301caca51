import { getNativeProject } from '../support/nativeProject';

describe('files opened from other apps', () => {
  it('registers GPX, KML, KMZ and CSV on Android', async () => {
    const { androidManifest } = await getNativeProject();
    const mimeTypes = Array.from(androidManifest.getElementsByTagName('data'), (data) =>
      data.getAttribute('android:mimeType'),
    );
    expect(mimeTypes).toEqual(
      expect.arrayContaining([
        'application/gpx+xml',
        'application/vnd.google-earth.kml+xml',
        'application/vnd.google-earth.kmz',
        'text/csv',
      ]),
    );
  });

  it('registers GPX on iOS, as a copy', async () => {
    expect((await getNativeProject()).infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: expect.arrayContaining([
        expect.objectContaining({ LSItemContentTypes: ['com.topografix.gpx'] }),
      ]),
    });
  });
});
