import { useEffect, useState } from 'react';
import { watchConnection } from '../services/connectivity';

/** What the phone says of its network. Fit for a hint on screen, never for holding a request back. */
export function useConnected(): boolean {
  const [connected, setConnected] = useState(true);
  useEffect(() => watchConnection(setConnected), []);
  return connected;
}
