/** What spreadsheets save text in, besides the Latin code pages of `REGIONS`. */
const EVERYWHERE = [
  ...['ascii', 'utf-8', 'utf-16-le', 'utf-16-be'],
  ...['cp1251', 'cp1253', 'cp1255', 'cp1256', 'cp874'],
  ...['cp932', 'cp949', 'gb18030', 'big5hkscs'],
];

const WESTERN = ['cp1252', 'mac-roman', 'cp1254'];

/**
 * The Latin code pages are too alike to be told apart by a list of names: "Muñoz" in one is a
 * plausible "Muńoz" in another. So a school is offered only its own part of the world's.
 */
const REGIONS: [encoding: string, cities: RegExp][] = [
  [
    'cp1250',
    /\/(Warsaw|Prague|Bratislava|Budapest|Ljubljana|Zagreb|Sarajevo|Belgrade|Podgorica|Tirane|Bucharest|Chisinau)$/i,
  ],
  ['cp1254', /\/(Istanbul|Baku|Famagusta)$/i],
  ['cp1257', /\/(Vilnius|Riga|Tallinn)$/i],
  ['cp1258', /\/(Ho_Chi_Minh|Saigon)$/i],
];

export function encodingsIn(timezone = ''): { local: string; all: string[] } {
  const local = REGIONS.find(([, cities]) => cities.test(timezone))?.[0];
  return { local: local ?? 'cp1252', all: [...EVERYWHERE, ...(local ? [local] : WESTERN)] };
}
