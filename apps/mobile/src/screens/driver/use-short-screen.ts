import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Under this height, the full hero card would leave room for fewer than four rows. */
const SHORT = 580;

export function useShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < SHORT;
}
