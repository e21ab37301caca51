import { getNativeProject } from '../support/nativeProject';

describe('ML Kit metrics upload', () => {
  it('has its Android backend removed from the merged manifest', async () => {
    const { androidManifest } = await getNativeProject();
    const entries = Array.from(androidManifest.getElementsByTagName('service'))
      .filter(
        (service) =>
          service.getAttribute('android:name') ===
          'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      )
      .flatMap((service) => Array.from(service.getElementsByTagName('meta-data')))
      .map((entry) => [entry.getAttribute('android:name'), entry.getAttribute('tools:node')]);
    expect(entries).toEqual([['backend:com.google.android.datatransport.cct.CctBackendFactory', 'remove']]);
  });

  it('has its iOS domain and all subdomains pinned to a digest of zeros', async () => {
    const { infoPlist } = await getNativeProject();
    expect(infoPlist).toHaveProperty(['NSAppTransportSecurity', 'NSPinnedDomains', 'googleapis.com'], {
      NSIncludesSubdomains: true,
      NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') }],
    });
  });

  it('leaves App Transport Security switched on', async () => {
    const { infoPlist } = await getNativeProject();
    expect(infoPlist).toHaveProperty('NSAppTransportSecurity.NSAllowsArbitraryLoads', false);
  });
});
