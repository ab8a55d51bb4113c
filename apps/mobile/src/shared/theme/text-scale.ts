import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 1.6;
/** For top bars, buttons and chips, which share one line and have little room to wrap. */
export const MAX_CONTROL_TEXT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 350;

/** The system's text size, as far as the app follows it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

/** True on a small phone, and on any phone whose text is enlarged until as few words fit a line. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_REGULAR_WIDTH;
}
