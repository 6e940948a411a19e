import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { expect, test } from '.';

async function servePage(html) {
  const server = createServer((_request, response) => {
    response.writeHead(200, {
      'content-type': 'text/html',
      'content-security-policy': "style-src 'none'",
    });
    response.end(html);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}` };
}

// Every other browser test passes only while this list is empty, so it must be seen to fill.
test('a page error, a policy violation and another host are each noticed', async ({
  openPhone,
}) => {
  const elsewhere = await servePage('');
  const server = await servePage(`
    <style>p { color: red }</style>
    <img src="${elsewhere.url}/pixel">
    <script>throw new Error('broken')</script>`);

  const phone = await openPhone({ server });
  await expect
    .poll(() => phone.faults.toSorted())
    .toEqual([
      'Content policy: style-src-elem blocked inline',
      expect.stringContaining('Page error: Error: broken'),
      `Request to another host: ${elsewhere.url}/pixel`,
    ]);
  phone.faults.length = 0;
});
