import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { saved } from '../../../test/office/roster-files';
import { readRegister } from './register-reader';
import { fromSpreadsheetCell } from '@school-transport/roster';
import { writeTable } from './table-output';

async function written(names: string[], json = false) {
  const out = saved('');
  await writeTable(['name'], [names.map((name) => ({ name }))], { out, json });
  return readFileSync(out, 'utf8');
}

describe('a table', () => {
  it('is UTF-8 as Excel knows it, for its owner only', async () => {
    expect(await written(['Zoë, "Z"', 'a;b'])).toBe('\ufeffname\r\n"Zoë, ""Z"""\r\n"a;b"\r\n');
    const out = saved('');
    await writeTable(['name'], [], { out });
    expect(statSync(out).mode & 0o077).toBe(0);
  });

  it.each(['=1+1', '-2', '+SUM(A1)', '@cmd', '＝1', ' =1', "'=1"])(
    'keeps %j from running, and can be read back',
    async (name) => {
      const [, [cell = ''] = []] = parse(await written([name]), { bom: true });
      expect(cell).toBe(`'${name}`);
      expect(fromSpreadsheetCell(cell)).toBe(name);
    },
  );

  it('starts no formula where Excel splits on semicolons, and reads back as it was', async () => {
    const pieces = fc.constantFrom(';', '=1', '-', "'", '"', ' ', ',', 'é');
    const names = fc.sample(fc.string({ unit: pieces, minLength: 1 }), { seed: 1, numRuns: 2000 });
    const text = await written(['a;=1+1;b', ...names]);
    expect(text).toContain(`"a;'=1+1;b"`);
    expect(text.split(/;|\r\n/).filter((cell) => /^["\s]*[=-]/.test(cell))).toEqual([]);
    const cells = parse(text, { bom: true, from: 3 }).flat();
    expect(cells.map(fromSpreadsheetCell)).toEqual(names);
  });

  it('escapes control characters in JSON', async () => {
    const name = 'a\u001b\u009b\u202eb';
    const text = await written([name], true);
    expect(text).toMatch(/^[ -~]*\n$/);
    expect(JSON.parse(text)).toEqual({ rows: [{ name }] });
  });

  it('is not written over anything but a plain file', async () => {
    await expect(writeTable(['name'], [], { out: dirname(saved('')) })).rejects.toThrow(
      'not a plain',
    );
  });
});

describe('a register that is cut short', () => {
  const row = '{"name":"Ana"}\n';

  it.each([
    ['between rows', row],
    ['within a row', `${row}{"na`],
    ['by a missing row', `${row}{"complete":true,"rows":2}\n`],
    ['by a page that is not ours', '<html>\n'],
  ])('%s leaves the earlier file as it was', async (_, body) => {
    const out = saved('last week');
    const writing = writeTable(['name'], readRegister(Readable.from(body)), { out });
    await expect(writing).rejects.toThrow('cut short');
    expect(readFileSync(out, 'utf8')).toBe('last week');
    expect(readdirSync(dirname(out)).join()).not.toContain('partial');
  });

  it('says so below what was already printed', async () => {
    const print = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
    const failure = await writeTable(['name'], readRegister(Readable.from(row)), {}).catch(String);
    const printed = print.mock.calls.map(([text]) => text).join('');
    print.mockRestore();
    expect(failure).toContain('cut short');
    expect(printed).toMatch(/Ana\r\nINCOMPLETE/);
  });
});
