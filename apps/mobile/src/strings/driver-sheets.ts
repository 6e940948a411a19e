/** The Trip Board's sheets and questions. */
export const driverSheets = {
  pastStop: {
    cue: 'Past their stop',
    cueForMany: (count: number): string => `${count} children are past their stop`,
    open: 'Show who is past their stop',
    title: 'Past their stop',
    names: (count: number): string => `Still on the bus (${count})`,
    help: 'Look for each child. Tap a name to say what happened.',
    ridingOn: 'They get off later',
  },

  choices: {
    open: 'More choices',
    undo: (state: string): string => `Undo “${state}”`,
    removeGuest: 'Remove this guest',
  },

  meeting: {
    title: (name: string): string => `Who met ${name}?`,
    anyAdult: 'An adult',
    someoneElse: 'Someone else',
    nobody: 'Nobody came? Keep the child on the bus.',
  },

  guest: {
    tag: 'Guest',
    title: 'Add a guest',
    addTyped: 'Add as a guest',
    label: 'Guest’s name',
    hint: 'A child who is not on this list, for this trip only.',
    namesake: (name: string): string => `${name} is on this list. Is this another child?`,
    noName: 'Type a name.',
    submit: 'Add and board',
    added: 'Boarded as a guest',
  },

  details: {
    title: 'Your name and number',
    none: 'Optional',
    name: 'Name',
    nameHint: 'It is saved with your marks until you exit.',
    phone: 'Phone number',
    phoneHint: 'Your transporter can then call you.',
    notAPhone: 'That is not a phone number.',
    submit: 'Save',
  },

  start: {
    direction: 'Direction',
    start: 'Start trip',
    alreadyRun: { to_school: 'To school is done', from_school: 'From school is done' },
    bothRun: 'Both trips are done for today',
    checkBus: 'Check bus',
    resume: 'Resume trip',
  },

  /** Asked when a Start is against the time of day. */
  oddStart: {
    title: { to_school: 'Go to school now?', from_school: 'Take children home now?' },
    message: (time: string): string => `It is ${time}. Most buses go the other way now.`,
    confirm: { to_school: 'Yes, to school', from_school: 'Yes, from school' },
    keep: 'Go back',
  },

  wrongWay: {
    title: 'Wrong direction?',
    message: 'The children you marked stay on the bus.',
    confirm: {
      to_school: 'Change to “To school”',
      from_school: 'Change to “From school”',
    },
    keep: 'Keep this direction',
  },

  day: {
    notToday: (day: string): string => `Is today not ${day}?`,
    today: 'Which day is it today?',
    todayHelp: 'This phone cannot check its clock now.',
    trip: 'Which day was this trip?',
    tripHelp: {
      to_school: 'This phone’s clock was wrong. Choose the day of the trip to school.',
      from_school: 'This phone’s clock was wrong. Choose the day of the trip from school.',
    },
    confirm: 'Use this day',
  },

  dropOffCheck: {
    title: 'Not on the bus yet',
    names: (count: number): string => `Came by bus today (${count})`,
    settled: 'Everyone who came by bus is marked.',
    begun: 'This phone is still in Boarding. A tap here drops nobody.',
    keepBoarding: 'Keep boarding',
    goOn: 'Go to Drop-off',
  },

  end: {
    end: 'End trip',
    title: 'End this trip?',
    titleWhenEnded: 'Check the bus',
    endedUnchecked: 'This trip has no bus check yet.',
    stillOnBus: (count: number): string => `Still on the bus (${count})`,
    neverMarked: (count: number): string => `Not marked (${count})`,
    tapAName: 'Tap a name to say what happened.',
    askTransporter: 'Your transporter can correct these.',
    boarded: (count: number): string => `${count} boarded`,
    dropped: (count: number): string => `${count} dropped`,
    busIsEmpty: 'I walked to the back and the bus is empty',
    addName: 'Add your name (optional)',
    checkedBy: (name: string): string => `Driver: ${name}`,
    flaggedForChild: 'Your transporter is told if a child is not dropped.',
    flaggedWithoutCheck: 'Your transporter is told if this is not ticked.',
    details: 'Details',
    confirm: 'Confirm and end',
    recordCheck: 'Record the check',
    notYet: 'Not yet',
  },

  otherPhone: {
    holding: (count: number): string =>
      count === 1 ? 'Another phone has 1 unsent tap' : `Another phone has ${count} unsent taps`,
    holdingHelp: 'Send from that phone first',
    silent: 'Another phone is silent',
    silentHelp: 'Its marks may be missing',
    offline: (when: string): string => `Offline since ${when}`,
    offlineHelp: 'Other phones’ marks are missing',
  },

  cancel: {
    title: 'Cancel this trip?',
    message: 'Nobody is marked on this phone. You can start again.',
    confirm: 'Cancel trip',
    keep: 'Keep trip',
  },

  resume: {
    title: 'Resume this trip?',
    message: 'Its marks are kept. Check the bus again at the end.',
    confirm: 'Resume',
    keep: 'Leave it ended',
  },

  overdue: {
    title: 'Are you still driving?',
    titleWhenOld: 'This trip was never ended',
    started: (when: string): string => `It started at ${when}.`,
    startedOn: (when: string): string => `It started on ${when}.`,
    checkBus: 'If you have stopped, walk to the back of the bus.',
    end: 'End the trip',
    stillDriving: 'Still driving',
  },

  help: {
    title: 'Need help',
    ask: 'Tell the school',
    askAgain: 'Tell the school again',
    about: 'This raises an alarm for your transporter.',
    unsent: 'Help request not sent',
    unsentHelp: 'The school does not know yet. Make a phone call.',
    sent: (time: string): string => `Help request of ${time} sent`,
    sentHelp: 'If it is urgent, make a phone call too.',
    callOffice: 'Call the office',
    noNumber: 'The office has given no phone number.',
  },

  menu: {
    open: 'Menu',
    feedback: 'Feedback',
    exit: 'Exit driver mode',
    exitHelp: 'You must scan the bus code again',
  },

  exit: {
    title: 'Exit driver mode?',
    running: 'The trip is still running. Exiting does not end it.',
    aboard: (count: number): string =>
      count === 1 ? '1 child is on the bus.' : `${count} children are on the bus.`,
    unsent: (count: number): string =>
      count === 1
        ? '1 tap is not sent. Scan this bus again to send it.'
        : `${count} taps are not sent. Scan this bus again to send them.`,
    allSent: 'Every tap is now sent.',
    confirm: 'Exit now',
    stay: 'Stay',
  },
} as const;
