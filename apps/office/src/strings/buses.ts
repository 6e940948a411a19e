export const buses = {
  none: 'No buses yet. An import adds those in its file.',
  add: 'Add a bus',
  number: 'Bus number',
  route: 'Route',
  seats: 'Seats',
  phone: "The bus's phone",
  routeAndPhone: 'Route, phone',
  children: 'Children',
  load: (children: number, seats: number, isOver: boolean): string =>
    `${children} of ${seats}${isOver ? ', too many' : ''}`,
  card: 'Card',
  list: 'List',
  printCards: 'Print the cards',
  printLists: 'Print the paper lists',
  keepCardsSafe:
    "Whoever holds a card can see and mark that bus's children. Printing again keeps the same codes.",
  nobodyRides: 'Nobody rides, so there is no list to print.',

  listsTitle: (school: string): string => `Paper lists: ${school}`,
  listAbout: (school: string, day: string, isHome: boolean): string =>
    `${school}. The usual riders as of ${day}. Plans are NOT on this list: ask the office who is absent, collected or on another bus. ${isHome ? 'Tick the first box as a child boards, and the second as they leave.' : 'Tick each child who boards.'} Week of: ______________`,
  notes: 'Notes',
  medical: (note: string): string => `MEDICAL: ${note}`,
  metBy: (names: string[]): string => `Must be met by ${names.join(' or ') || 'an adult'}`,
  busEmpty: 'I walked to the back and the bus is empty',
};
