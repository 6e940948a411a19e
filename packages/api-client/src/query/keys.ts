const busLists = ['bus-list'] as const;
const rosters = ['roster'] as const;
const schoolDays = ['school-day'] as const;
const childSearches = ['child-search'] as const;

/** A key carries its school, bus or search text, so no reply can land under another's name. */
export const queryKeys = {
  account: ['account'] as const,
  busLists,
  busList: (schoolId: string) => [...busLists, schoolId] as const,
  rosters,
  roster: (busId: string) => [...rosters, busId] as const,
  driverCode: (busId: string) => ['driver-code', busId] as const,
  schoolSearch: (q: string) => ['school-search', q] as const,
  childSearches,
  childSearch: (q: string) => [...childSearches, q] as const,
  /** Covers each school's Today, the names behind it, its flags and its children's histories. */
  schoolDays,
  today: (schoolId: string) => [...schoolDays, schoolId, 'today'] as const,
  groupNames: (schoolId: string, group: string) => [...schoolDays, schoolId, group] as const,
  flags: (schoolId: string, filter: object) => [...schoolDays, schoolId, 'flags', filter] as const,
  flag: (schoolId: string, flagId: string) => [...schoolDays, schoolId, 'flag', flagId] as const,
  history: (schoolId: string, childId: string) => [...schoolDays, schoolId, childId] as const,
  alertStatus: (schoolId: string) => ['alert-status', schoolId] as const,
  checkMail: ['check-mail'] as const,
  flagCounts: ['flag-counts'] as const,
};
