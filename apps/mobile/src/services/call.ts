import { Linking } from 'react-native';

/** Opens the phone's dialler. Show the number too, since a tablet or a desk browser may have none. */
export function callNumber(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => undefined);
}
