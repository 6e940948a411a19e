type Regions = [encoding: string, cities: RegExp][];

/** What spreadsheets save text in, besides the code pages that depend on where a school is. */
const EVERYWHERE = [
  ...['ascii', 'utf-8', 'utf-16-le', 'utf-16-be'],
  ...['cp1251', 'cp1253'],
  ...['cp932', 'cp949', 'gb18030', 'big5hkscs'],
];

const CASELESS = ['cp1255', 'cp1256', 'cp874'];

const WESTERN = ['cp1252', 'mac-roman', 'cp1254'];

/**
 * The Latin code pages are too alike to be told apart by a list of names: "Muñoz" in one is a
 * plausible "Muńoz" in another. So a school is offered only its own part of the world's.
 */
const REGIONS: Regions = [
  [
    'cp1250',
    /\/(Warsaw|Prague|Bratislava|Budapest|Ljubljana|Zagreb|Sarajevo|Belgrade|Podgorica|Tirane|Bucharest|Chisinau)$/i,
  ],
  ['cp1254', /\/(Istanbul|Baku|Famagusta)$/i],
  ['cp1257', /\/(Vilnius|Riga|Tallinn)$/i],
  ['cp1258', /\/(Ho_Chi_Minh|Saigon)$/i],
];

/** Lists here are often all in capitals, which rank as Latin, Arabic or Thai if those are offered. */
const OWN_ALPHABET: Regions = [
  ['cp1253', /\/(Athens|Nicosia)$/i],
  [
    'cp1251',
    /\/(Sofia|Skopje|Minsk|Kyiv|Kiev|Almaty|Bishkek|Ulaanbaatar|Kaliningrad|Moscow|Volgograd|Samara|Yekaterinburg|Omsk|Novosibirsk|Krasnoyarsk|Irkutsk|Yakutsk|Vladivostok)$/i,
  ],
];

export function encodingsIn(timezone = ''): { local: string; all: string[] } {
  const [own, local] = [OWN_ALPHABET, REGIONS].map(
    (regions) => regions.find(([, cities]) => cities.test(timezone))?.[0],
  );
  if (own) return { local: own, all: EVERYWHERE };
  return {
    local: local ?? 'cp1252',
    all: [...EVERYWHERE, ...CASELESS, ...(local ? [local] : WESTERN)],
  };
}
