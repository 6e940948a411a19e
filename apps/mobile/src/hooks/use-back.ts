import { useNavigation } from '@react-navigation/native';
import type { Offer } from '@school-transport/ui';
import { strings } from '../strings';

/** The title bar's Back button. It does nothing once its screen has been left. */
export function useBack(): Offer {
  const navigation = useNavigation();
  return {
    label: strings.common.back,
    onPress: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
