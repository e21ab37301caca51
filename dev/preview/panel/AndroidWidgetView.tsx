import { Children, type CSSProperties, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type FlexWidgetProps, TextWidget, type TextWidgetProps } from 'react-native-android-widget';

import { AndroidWidget, type AndroidWidgetProps } from '../../../src/platform/widgets/AndroidWidget';

function renderElement(node: ReactNode): ReactNode {
  if (!isValidElement(node)) return null;
  if (node.type === TextWidget) {
    const { text, style, maxLines } = node.props as TextWidgetProps;
    const font = style?.fontFamily ? { fontFamily: 'monospace', fontWeight: 'bold' } : { fontFamily: 'system-ui' };
    const whiteSpace = maxLines === 1 ? 'pre' : 'pre-wrap';
    return (
      <div dir="auto" style={{ ...(style as CSSProperties), ...font, whiteSpace, lineHeight: 1.32 }}>
        {text}
      </div>
    );
  }
  const { style, children } = node.props as FlexWidgetProps;
  const [width, height] = [style?.width, style?.height].map((size) => (size === 'match_parent' ? '100%' : size));
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        boxSizing: 'border-box',
        ...(style as CSSProperties),
        width,
        height,
        overflow: 'hidden',
      }}
    >
      {Children.map(children, renderElement)}
    </div>
  );
}

/** Draws the element tree of the Android widget as HTML. */
export function AndroidWidgetView({ onClick, ...props }: AndroidWidgetProps & { onClick: () => void }): ReactElement {
  return (
    <div role="link" style={{ ...props.size, cursor: 'pointer' }} onClick={onClick}>
      {renderElement(AndroidWidget(props))}
    </div>
  );
}
