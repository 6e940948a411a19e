const MINUTES_A_DAY = 24 * 60;
const CLOCK = /(?:^|[ T])(\d\d?)(?:[:.h]?(\d\d)(?::\d\d)?)? ?(?:([ap])\.? ?m?\.?|hrs|h)?$/i;
/** How a spreadsheet keeps a time, and shows it once its format is lost. */
const PART_OF_DAY = /^0[.,]\d+$/;
/** No school bus runs before this hour, so "3:15" is in the afternoon. */
const EARLIEST_HOUR = 5;

/** Minutes since midnight, or undefined for text that is not a time. */
export function minutesOf(text: string, isAfternoon: boolean): number | undefined {
  if (PART_OF_DAY.test(text)) return Math.round(Number(text.replace(',', '.')) * MINUTES_A_DAY);
  const [, hours, minutes = 0, half] = CLOCK.exec(text) ?? [];
  if (!hours || Number(hours) > 23 || Number(minutes) > 59) return undefined;
  const hour = Number(hours);
  if (hour === 0 && Number(minutes) === 0) return undefined;
  const isLate = half ? /p/i.test(half) : hour < (isAfternoon ? 10 : EARLIEST_HOUR);
  return (isLate ? (hour % 12) + 12 : hour) * 60 + Number(minutes);
}
