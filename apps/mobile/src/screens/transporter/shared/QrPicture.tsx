import { useTheme } from '@school-transport/ui';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Four modules of white on each side, as scanners need, for any code of 33 modules or more. */
const QUIET_ZONE = 4 / 33;

/**
 * The library encodes a string with `TextEncoder`, which a phone's engine may lack. Our codes are
 * ASCII, so it is handed their bytes, as a segment that its types do not mention.
 */
function asBytes(text: string): string {
  const data = Uint8Array.from(text, (character) => character.charCodeAt(0));
  return [{ data, mode: 'byte' }] as unknown as string;
}

interface QrPictureProps {
  text: string;
  size: number;
  label: string;
}

/** Black on white in both themes. */
export function QrPicture({ text, size, label }: QrPictureProps): ReactElement {
  const { qr } = useTheme().colors;
  const value = useMemo(() => asBytes(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE}
        color={qr.text}
        backgroundColor={qr.fill}
      />
    </View>
  );
}
