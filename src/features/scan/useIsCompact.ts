import { useWindowDimensions } from 'react-native';

/** The least window size, in points at normal text size, that leaves the list room beside full-size buttons. */
const ROOMY_WINDOW = { width: 350, height: 700 };

/** Whether the phone is small or its text large, so that buttons need their short form. */
export function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WINDOW.width || height / fontScale < ROOMY_WINDOW.height;
}
