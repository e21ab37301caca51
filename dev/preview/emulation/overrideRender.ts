import type { ReactNode, Ref } from 'react';

export type RenderFunction<Props> = (props: Props, ref: Ref<HTMLElement>) => ReactNode;

/**
 * Wraps the render function of a React Native for Web component, to emulate a prop that only the phones
 * implement without swapping modules in the bundler. `component` must have been created by `forwardRef`.
 */
export function overrideRender<Props>(
  component: unknown,
  wrapRender: (render: RenderFunction<Props>) => RenderFunction<Props>,
): void {
  const forwardRefComponent = component as { render: RenderFunction<Props> };
  forwardRefComponent.render = wrapRender(forwardRefComponent.render);
}
