import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { API_PREFIX, OFFICE_PAGE_PATH } from '@school-transport/types';
import { createProxyServer } from 'httpxy';

interface Doors {
  host: string;
  port: number;
  api: string;
  office: string;
  app: string;
}

/** One address for the API, the office's page and Metro, since a page calls only its own origin. */
export async function openFrontDoor({ host, port, api, office, app }: Doors): Promise<Server> {
  const proxy = createProxyServer();
  const route = ({ url }: IncomingMessage): { target: string } => ({
    target: url?.startsWith(API_PREFIX) ? api : url?.startsWith(OFFICE_PAGE_PATH) ? office : app,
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
