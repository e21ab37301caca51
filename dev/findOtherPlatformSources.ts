export type Platform = 'android' | 'ios';

/** The packages whose native code only one platform links. */
const EXCLUSIVE_PACKAGES: Record<Platform, string[]> = {
  android: ['react-native-android-widget'],
  ios: ['expo-widgets', 'react-native-watch-connectivity', '@expo/ui/src/swift-ui'],
};

/** Returns the entries of a source map's `sources` that belong to the other platform. */
export function findOtherPlatformSources(sources: string[], platform: Platform): string[] {
  const findPackageSources = (name: string): string[] =>
    sources.filter((source) => source.replaceAll('\\', '/').includes(`node_modules/${name}/`));

  // Without this, a change in the path format would make every bundle pass.
  const [ownPackage] = EXCLUSIVE_PACKAGES[platform];
  if (findPackageSources(ownPackage).length === 0) {
    throw new Error(`The ${platform} source map does not list ${ownPackage}.`);
  }
  return EXCLUSIVE_PACKAGES[platform === 'ios' ? 'android' : 'ios'].flatMap(findPackageSources);
}
