import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability check would call an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the phone has a network. It is a hint: only a request proves the server is there. */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
