import type { OfficeFeedback } from '@school-transport/types';
import { connect, show, type OfficeOptions } from './shared';

function describe(item: OfficeFeedback): string[] {
  const { createdAt, role, email, school, bus, category, text } = item;
  const when = `${createdAt.slice(0, 10)} ${createdAt.slice(11, 16)} UTC`;
  const heading = [when, email ?? role, school, bus && `Bus ${bus}`, category].filter(Boolean);
  return [heading.join(', '), ...text.split(/\r?\n/).map((line) => `  ${line}`), ''];
}

export async function readFeedback(
  options: OfficeOptions & { school?: string; limit?: string },
): Promise<void> {
  const items = await connect(options).feedback(options);
  show(options, items, items.length > 0 ? items.flatMap(describe) : ['No feedback yet.']);
}
