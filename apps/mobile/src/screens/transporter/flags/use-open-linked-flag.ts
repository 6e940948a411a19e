import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFlagLink } from '../../../store/flag-link.store';

/** Opens the flag that an alert's link asked for, once, over the first screen after sign-in. */
export function useOpenLinkedFlag(): void {
  const navigation = useNavigation();
  const link = useFlagLink((state) => state.link);
  useEffect(() => {
    if (!link) return;
    useFlagLink.setState({ link: null });
    navigation.navigate('Flag', { schoolId: link.school, flagId: link.flag });
  }, [link, navigation]);
}
