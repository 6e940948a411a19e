import type { Choice } from '../types';

/** What the office can choose, when the names in a preview look wrong. */
export const ENCODINGS: Choice[] = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Western European' },
  { value: 'macintosh', label: 'Western European (Mac)' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'windows-1258', label: 'Vietnamese' },
  { value: 'cp932', label: 'Japanese' },
  { value: 'cp949', label: 'Korean' },
  { value: 'gb18030', label: 'Chinese, simplified' },
  { value: 'big5', label: 'Chinese, traditional' },
];

const UNICODE = ['ascii', 'utf-8', 'utf-16-le', 'utf-16-be'];
const CASED = ['cp1251', 'cp1253', 'cp932', 'cp949', 'gb18030', 'big5hkscs'];
const CASELESS = ['cp1255', 'cp1256', 'cp874'];
const WESTERN = ['cp1252', 'mac-roman', 'cp1254'];

/**
 * Code pages are too alike to be told apart by a list of names: "Muñoz" in one is a plausible
 * "Muńoz" in another, and Greek capitals rank as Thai. So each school is offered its own region's.
 */
const CITIES: Record<string, string> = {
  cp1250:
    'Warsaw Prague Bratislava Budapest Ljubljana Zagreb Sarajevo Belgrade Podgorica Tirane Bucharest Chisinau',
  cp1254: 'Istanbul Baku Famagusta',
  cp1257: 'Vilnius Riga Tallinn',
  cp1258: 'Ho_Chi_Minh Saigon',
  cp1253: 'Athens Nicosia',
  cp1251:
    'Sofia Skopje Minsk Kyiv Kiev Almaty Bishkek Ulaanbaatar Kaliningrad Moscow Volgograd Samara Yekaterinburg Omsk Novosibirsk Krasnoyarsk Irkutsk Yakutsk Vladivostok',
};

/** What a school's text file can be in: Unicode, the one that it once chose, or its region's. */
export function encodingsOf(timezone: string, chosen?: string): { usual: string; all: string[] } {
  if (chosen && !chosen.toLowerCase().startsWith('utf')) {
    return { usual: chosen, all: [...UNICODE, chosen] };
  }
  const city = timezone.split('/').at(-1) ?? '';
  const own = Object.keys(CITIES).find((encoding) => CITIES[encoding]?.split(' ').includes(city));
  const others = own && CASED.includes(own) ? [] : [...CASELESS, ...(own ? [own] : WESTERN)];
  return { usual: own ?? 'cp1252', all: [...UNICODE, ...CASED, ...others] };
}
