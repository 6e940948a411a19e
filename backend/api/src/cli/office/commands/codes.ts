import { savePrivately } from '../files';
import { counted } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

export async function saveDriverCodes(
  options: OfficeOptions & { school: string; out: string },
): Promise<void> {
  const codes = await connect(options).driverCodes(options.school);
  const { school, buses } = codes;
  if (buses.length === 0) throw new Error(`${school.name} has no buses. Import its roster first.`);
  const { codesPage } = await import('../codes-page');
  await savePrivately(options.out, [Buffer.from(await codesPage(codes))]);
  const generated = buses.filter((bus) => bus.generated).length;
  show(options, codes, [
    `Saved the codes of ${counted(buses.length, 'bus', 'buses')} as ${options.out}: ${generated} new, none revoked.`,
    'Open it in a browser, print it and cut the codes apart. Then delete the file: each code opens its bus.',
  ]);
}
