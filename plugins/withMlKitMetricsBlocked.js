const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const UPLOAD_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';
const METRICS_DOMAIN = 'googleapis.com';
/** 32 zero bytes in base64: a SHA-256 digest that no known public key has. */
const UNMATCHABLE_DIGEST = 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=';

/** Removes the only upload backend from the merged manifest, so the transport has nowhere to send its events. */
function withoutUploadBackend(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      {
        $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:name': UPLOAD_BACKEND, 'tools:node': 'remove' } }],
      },
    ];
    return modConfig;
  });
}

/** Pins the metrics domain to a key that no certificate has, so App Transport Security refuses to connect. */
function withMetricsDomainPinned(config) {
  return withInfoPlist(config, (modConfig) => {
    const transportSecurity = modConfig.modResults.NSAppTransportSecurity ?? {};
    modConfig.modResults.NSAppTransportSecurity = {
      ...transportSecurity,
      NSPinnedDomains: {
        ...transportSecurity.NSPinnedDomains,
        [METRICS_DOMAIN]: {
          NSIncludesSubdomains: true,
          NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': UNMATCHABLE_DIGEST }],
        },
      },
    };
    return modConfig;
  });
}

/** ML Kit, which text recognition and Android's QR detection use, uploads usage metrics and has no switch for it. */
module.exports = function withMlKitMetricsBlocked(config) {
  return withMetricsDomainPinned(withoutUploadBackend(config));
};
