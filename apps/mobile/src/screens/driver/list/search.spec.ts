import { searchChildren } from './search';

const NAMES = ['Hannah Roe', 'Joanna Li', 'Mohammed Ali', 'Ben Annan', 'Ann O’Neil', 'Zoë Al-Amin'];

it.each([
  ['Mohamed', ['Mohammed Ali']],
  ['muhammad', ['Mohammed Ali']],
  ['jaonna', ['Joanna Li']],
  ['ali mohamed', ['Mohammed Ali']],
  ['ann', ['Ann O’Neil', 'Ben Annan', 'Hannah Roe', 'Joanna Li']],
  ['anna', ['Ben Annan', 'Hannah Roe', 'Joanna Li', 'Ann O’Neil']],
  ['oneil', ['Ann O’Neil']],
  ['amin', ['Zoë Al-Amin']],
  ['zoe', ['Zoë Al-Amin']],
  ['bob', []],
  ['Mustafa', []],
  [' - ', []],
])('"%s" finds %j', (typed, found) => {
  const children = NAMES.map((name) => ({ name }));
  expect(searchChildren(children, typed).map(({ name }) => name)).toEqual(found);
});
