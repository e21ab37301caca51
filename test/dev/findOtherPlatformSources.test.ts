import { findOtherPlatformSources } from '../../dev/findOtherPlatformSources';

describe('findOtherPlatformSources', () => {
  it('reports an iOS package in the Android bundle', () => {
    const sources = [
      '/node_modules/react-native-android-widget/src/index.ts',
      '/node_modules/expo-widgets/src/index.ts',
    ];
    expect(findOtherPlatformSources(sources, 'android')).toEqual(['/node_modules/expo-widgets/src/index.ts']);
  });

  it("refuses a bundle without its own platform's packages", () => {
    expect(() => findOtherPlatformSources(['/App.tsx'], 'ios')).toThrow('expo-widgets');
  });
});
