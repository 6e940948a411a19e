import { expect, it } from 'vitest';
import { nameRemover } from './mentions';

it.each([
  ['Zoë O’Dea', "Rang ZOE O'DEA's mum, then O'Dea, Zoë.", "Rang [erased]'s mum, then [erased]."],
  ['Hart, Lena Jo', 'Lena Hart, also called Lena-Jo Hart', '[erased], also called [erased]'],
  ['Ann Lee', 'Joann Lee and Ann Leeds met Ann', 'Joann Lee and Ann Leeds met Ann'],
  ['王 小明', '王小明在学校', '[erased]在学校'],
  ['(.*)', 'Any text', 'Any text'],
])('takes the name %s out of a text', (name, text, rest) => {
  expect(nameRemover([name])(text)).toBe(rest);
});
