import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 700;
const TALL_FROM = 1000;

/** A small phone, a usual one, or a tablet. */
type HeightClass = 'short' | 'regular' | 'tall';

export function useHeightClass(): HeightClass {
  const { height } = useWindowDimensions();

  if (height < SHORT_BELOW) return 'short';
  return height < TALL_FROM ? 'regular' : 'tall';
}
