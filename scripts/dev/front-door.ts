import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { API_PREFIX } from '@school-transport/types';
import { createProxyServer } from 'httpxy';

interface Doors {
  host: string;
  port: number;
  api: string;
  app: string;
}

/** One address for the API and for Metro, since the web app calls only its own origin. */
export async function openFrontDoor({ host, port, api, app }: Doors): Promise<Server> {
  const proxy = createProxyServer();
  const route = ({ url }: IncomingMessage): { target: string } => ({
    target: url?.startsWith(API_PREFIX) ? api : app,
  });
  // While either is restarting, a caller meets what it would without the proxy: a cut connection.
  const door = createServer((request, response) => {
    proxy.web(request, response, route(request)).catch(() => response.destroy());
  });
  door.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, route(request), head).catch(() => socket.destroy());
  });
  await once(door.listen(port, host), 'listening');
  return door;
}
