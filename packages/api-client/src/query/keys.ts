const busLists = ['bus-list'] as const;
const rosters = ['roster'] as const;

/** A key carries its school, bus or search text, so no reply can land under another's name. */
export const queryKeys = {
  account: ['account'] as const,
  busLists,
  busList: (schoolId: string) => [...busLists, schoolId] as const,
  rosters,
  roster: (busId: string) => [...rosters, busId] as const,
  driverCode: (busId: string) => ['driver-code', busId] as const,
  schoolSearch: (q: string) => ['school-search', q] as const,
  childSearch: (q: string) => ['child-search', q] as const,
};
