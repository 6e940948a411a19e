import { describe, expect, it } from 'vitest';
import { schoolClock } from './school-clock';

describe('schoolClock', () => {
  it.each([
    ['UTC', '2026-03-02T23:59:59Z', 0, '2026-03-02'],
    ['Asia/Kathmandu', '2026-03-02T18:14:59Z', 345, '2026-03-02'],
    ['Asia/Kathmandu', '2026-03-02T18:15:00Z', 345, '2026-03-03'],
    ['America/New_York', '2026-03-08T06:59:59Z', -300, '2026-03-08'],
    ['America/New_York', '2026-03-08T07:00:00Z', -240, '2026-03-08'],
    ['Europe/London', '2026-10-25T00:59:59Z', 60, '2026-10-25'],
    ['Europe/London', '2026-10-25T01:00:00Z', 0, '2026-10-25'],
    ['Australia/Lord_Howe', '2026-10-03T15:30:00Z', 660, '2026-10-04'],
  ])('in %s at %s', (timezone, at, utcOffsetMinutes, today) => {
    expect(schoolClock(timezone, Date.parse(at))).toEqual({ timezone, utcOffsetMinutes, today });
  });
});
