import { savePrivately } from '../files';
import { counted } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

export async function saveDriverCodes(
  options: OfficeOptions & { school: string; out: string },
): Promise<void> {
  const codes = await connect(options).driverCodes(options.school);
  const { school, buses } = codes;
  if (buses.length === 0) throw new Error(`${school.name} has no buses. Import its roster first.`);
  const { codesPage } = await import('@school-transport/cards');
  const address = process.env.PUBLIC_URL || process.env.OFFICE_URL || undefined;
  await savePrivately(options.out, [Buffer.from(await codesPage(codes, address))]);
  const generated = buses.filter((bus) => bus.generated).length;
  show(options, codes, [
    `Saved the codes of ${counted(buses.length, 'bus', 'buses')} as ${options.out}: ${generated} new, none revoked.`,
    address
      ? `The cards send drivers to ${address}. If their phones use another address, set PUBLIC_URL.`
      : "The cards lack the app's address. Set PUBLIC_URL, and run this again.",
    'Open it in a browser, print it and cut the codes apart. Then delete the file: each code opens its bus.',
  ]);
}
