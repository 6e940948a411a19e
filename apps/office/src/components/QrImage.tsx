import { useQuery } from '@tanstack/react-query';
import QRCode from 'qrcode';
import type { ReactElement } from 'react';

const SIZE = 240;

export function qrPicture(text: string): Promise<string> {
  return QRCode.toDataURL(text, { scale: 10 });
}

/** Black on white in both themes. */
export function QrImage({ text, label }: { text: string; label: string }): ReactElement {
  const { data } = useQuery({ queryKey: ['qr', text], queryFn: () => qrPicture(text), gcTime: 0 });
  return <img src={data} alt={label} width={SIZE} height={SIZE} style={{ alignSelf: 'center' }} />;
}
