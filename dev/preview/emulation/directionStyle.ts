import { StyleSheet, View, type ViewProps } from 'react-native';

import { overrideRender } from './overrideRender';

/** Translates the `direction` style, which React Native for Web ignores, to its `dir` prop. */
export function emulateDirectionStyle(): void {
  overrideRender<ViewProps & { dir?: string }>(View, (render) => (props, ref) => {
    const direction = StyleSheet.flatten(props.style)?.direction;
    return render(direction === 'ltr' || direction === 'rtl' ? { ...props, dir: direction } : props, ref);
  });
}
