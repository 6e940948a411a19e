import { HINT_SOCKET_PATH } from '@school-transport/types';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { busWithPhone } from '../support';
import { ownApi, rawConnection } from './support';

const head = (line: string, ...headers: string[]) =>
  [`${line} HTTP/1.1`, 'Host: test', ...headers, '', ''].join('\r\n');
const JSON_TYPE = 'Content-Type: application/json';

describe('a request that stops arriving', () => {
  it.each([
    ['head', 'POST /api/v1/auth/sign-in HTTP/1.1\r\nHost:'],
    ['body', `${head('POST /api/v1/auth/sign-in', JSON_TYPE, 'Content-Length: 50')}{"em`],
  ])('in its %s is dropped, with no answer that a phone would take as final', async (_, start) => {
    const { socket, heard } = await rawConnection(await ownApi({ requestTimeoutMs: 200 }));
    socket.write(start);
    expect(await heard).toBe('');
  });
});

describe('stopping the server', () => {
  it('ends idle connections at once, and finishes a mark that is still arriving', async () => {
    const api = await ownApi();
    const { phone, bus, ann } = await busWithPhone(api);
    await phone.start();

    const unused = await rawConnection(api);
    const deafWebsocket = await rawConnection(api);
    deafWebsocket.socket.write(
      head(
        `GET ${HINT_SOCKET_PATH}/?EIO=4&transport=websocket`,
        ...['Connection: Upgrade', 'Upgrade: websocket', 'Sec-WebSocket-Version: 13'],
        `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
      ),
    );
    await once(deafWebsocket.socket, 'data');

    const body = JSON.stringify({ actions: [phone.mark(ann)] });
    const marking = await rawConnection(api);
    marking.socket.write(
      head(
        `POST /api/v1/buses/${bus.id}/trips/${phone.tripId}/actions`,
        ...[JSON_TYPE, `Content-Length: ${body.length}`, 'Expect: 100-continue'],
        `Authorization: Bearer ${phone.token}`,
      ),
    );
    await once(marking.socket, 'data');

    const restarted = api.restart();
    await Promise.all([unused.heard, deafWebsocket.heard]);
    marking.socket.write(body);
    expect(await marking.heard).toContain('"outcome":"applied"');
    await restarted;
    expect((await phone.board()).marks).toHaveLength(1);
  });
});
