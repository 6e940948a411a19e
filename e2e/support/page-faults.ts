import type { BrowserContext } from 'playwright-core';

const REPORT_VIOLATIONS = `addEventListener('securitypolicyviolation', (event) =>
  reportPolicyViolation(event.violatedDirective + ' blocked ' + event.blockedURI))`;

/** Returns a list that fills with what the app must never do, whatever the test. */
export async function watchForFaults(
  context: BrowserContext,
  origin: string,
  faults: string[] = [],
): Promise<string[]> {
  const checkHost = (address: string): void => {
    const { host } = new URL(address);
    const isElsewhere = host !== '' && host !== new URL(origin).host;
    if (isElsewhere) faults.push(`Request to another host: ${address}`);
  };

  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  await context.exposeFunction('reportPolicyViolation', (violation: string) => {
    faults.push(`Content policy: ${violation}`);
  });
  await context.addInitScript(REPORT_VIOLATIONS);
  return faults;
}
