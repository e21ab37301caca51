/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'RomerWatch',
  displayName: 'Romer',
  bundleIdentifier: '.watch',
  icon: '../../assets/icons/icon.png',
  deploymentTarget: '10.0',
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
