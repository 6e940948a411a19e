import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { expect, it, onTestFinished } from 'vitest';
import { writeWhole } from './whole-file';

const fill = (draft: Writable) => pipeline(['text'], draft);

it('removes the draft of a killed command, and no draft in use or of another program', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'school-transport-whole-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'monday.0badf00d.school-transport.partial'), 'half');
  writeFileSync(join(folder, 'upload.0badf00d.partial'), 'half');
  await writeWhole(join(folder, 'slow'), async (draft) => {
    await writeWhole(join(folder, 'quick'), fill);
    await fill(draft);
  });
  expect(readdirSync(folder).sort()).toEqual(['quick', 'slow', 'upload.0badf00d.partial']);
});
