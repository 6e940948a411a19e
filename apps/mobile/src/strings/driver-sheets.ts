import { msg, plural, t } from '@lingui/core/macro';
import { isolated } from './dotted';

/** The Trip Board's sheets and questions. */
export const driverSheets = {
  pastStop: {
    cue: msg`Past their stop`,
    cueForMany: (count: number): string => t`${count} children are past their stop`,
    open: msg`Show who is past their stop`,
    title: msg`Past their stop`,
    names: (count: number): string => t`Still on the bus (${count})`,
    help: msg`Look for each child. Tap a name to say what happened.`,
    ridingOn: msg`They get off later`,
  },

  choices: {
    open: msg`More choices`,
    undo: (state: string): string => t`Undo “${state}”`,
    removeGuest: msg`Remove this guest`,
  },

  meeting: {
    title: (name: string): string => t`Who met ${{ name: isolated(name) }}?`,
    anyAdult: msg`An adult`,
    someoneElse: msg`Someone else`,
    nobody: msg`Nobody came? Keep the child on the bus.`,
  },

  guest: {
    tag: msg`Guest`,
    title: msg`Add a guest`,
    addTyped: msg`Add as a guest`,
    label: msg`Guest’s name`,
    hint: msg`A child who is not on this list, for this trip only.`,
    namesake: (name: string): string =>
      t`${{ name: isolated(name) }} is on this list. Is this another child?`,
    noName: msg`Type a name.`,
    submit: msg`Add and board`,
    added: msg`Boarded as a guest`,
  },

  details: {
    title: msg`Your name and number`,
    none: msg`Optional`,
    name: msg`Name`,
    nameHint: msg`It is saved with your marks until you exit.`,
    phone: msg`Phone number`,
    phoneHint: msg`Your transporter can then call you.`,
    notAPhone: msg`That is not a phone number.`,
    submit: msg`Save`,
  },

  start: {
    direction: msg`Direction`,
    start: msg`Start trip`,
    alreadyRun: { to_school: msg`To school is done`, from_school: msg`From school is done` },
    bothRun: msg`Both trips are done for today`,
    checkBus: msg`Check bus`,
    resume: msg`Resume trip`,
  },

  /** Asked when a Start is against the time of day. */
  oddStart: {
    title: { to_school: msg`Go to school now?`, from_school: msg`Take children home now?` },
    message: (time: string): string => t`It is ${time}. Most buses go the other way now.`,
    confirm: { to_school: msg`Yes, to school`, from_school: msg`Yes, from school` },
    keep: msg`Go back`,
  },

  wrongWay: {
    title: msg`Wrong direction?`,
    message: msg`The children you marked stay on the bus.`,
    confirm: {
      to_school: msg`Change to “To school”`,
      from_school: msg`Change to “From school”`,
    },
    keep: msg`Keep this direction`,
  },

  day: {
    notToday: (day: string): string => t`Is today not ${day}?`,
    today: msg`Which day is it today?`,
    todayHelp: msg`This phone cannot check its clock now.`,
    trip: msg`Which day was this trip?`,
    tripHelp: {
      to_school: msg`This phone’s clock was wrong. Choose the day of the trip to school.`,
      from_school: msg`This phone’s clock was wrong. Choose the day of the trip from school.`,
    },
    confirm: msg`Use this day`,
  },

  dropOffCheck: {
    title: msg`Not on the bus yet`,
    names: (count: number): string => t`Came by bus today (${count})`,
    settled: msg`Everyone who came by bus is marked.`,
    begun: msg`This phone is still in Boarding. A tap here drops nobody.`,
    keepBoarding: msg`Keep boarding`,
    goOn: msg`Go to Drop-off`,
  },

  end: {
    end: msg`End trip`,
    title: msg`End this trip?`,
    titleWhenEnded: msg`Check the bus`,
    endedUnchecked: msg`This trip has no bus check yet.`,
    stillOnBus: (count: number): string => t`Still on the bus (${count})`,
    neverMarked: (count: number): string => t`Not marked (${count})`,
    tapAName: msg`Tap a name to say what happened.`,
    askTransporter: msg`Your transporter can correct these.`,
    boarded: (count: number): string => t`${count} boarded`,
    dropped: (count: number): string => t`${count} dropped`,
    busIsEmpty: msg`I walked to the back and the bus is empty`,
    addName: msg`Add your name (optional)`,
    checkedBy: (name: string): string => t`Driver: ${{ name: isolated(name) }}`,
    flaggedForChild: msg`Your transporter is told if a child is not dropped.`,
    flaggedWithoutCheck: msg`Your transporter is told if this is not ticked.`,
    details: msg`Details`,
    confirm: msg`Confirm and end`,
    recordCheck: msg`Record the check`,
    notYet: msg`Not yet`,
  },

  otherPhone: {
    holding: (count: number): string =>
      plural(count, {
        one: 'Another phone has # unsent tap',
        other: 'Another phone has # unsent taps',
      }),
    holdingHelp: msg`Send from that phone first`,
    silent: msg`Another phone is silent`,
    silentHelp: msg`Its marks may be missing`,
    offline: (when: string): string => t`Offline since ${when}`,
    offlineHelp: msg`Other phones’ marks are missing`,
  },

  cancel: {
    title: msg`Cancel this trip?`,
    message: msg`Nobody is marked on this phone. You can start again.`,
    confirm: msg`Cancel trip`,
    keep: msg`Keep trip`,
  },

  resume: {
    title: msg`Resume this trip?`,
    message: msg`Its marks are kept. Check the bus again at the end.`,
    confirm: msg`Resume`,
    keep: msg`Leave it ended`,
  },

  overdue: {
    title: msg`Are you still driving?`,
    titleWhenOld: msg`This trip was never ended`,
    started: (when: string): string => t`It started at ${when}.`,
    startedOn: (when: string): string => t`It started on ${when}.`,
    checkBus: msg`If you have stopped, walk to the back of the bus.`,
    end: msg`End the trip`,
    stillDriving: msg`Still driving`,
  },

  help: {
    title: msg`Need help`,
    ask: msg`Tell the school`,
    askAgain: msg`Tell the school again`,
    about: msg`This raises an alarm for your transporter.`,
    unsent: msg`Help request not sent`,
    unsentHelp: msg`The school does not know yet. Make a phone call.`,
    sent: (time: string): string => t`Help request of ${time} sent`,
    sentHelp: msg`If it is urgent, make a phone call too.`,
    callOffice: msg`Call the office`,
    noNumber: msg`The office has given no phone number.`,
  },

  menu: {
    open: msg`Menu`,
    feedback: msg`Feedback`,
    exit: msg`Exit driver mode`,
    exitHelp: msg`You must scan the bus code again`,
  },

  exit: {
    title: msg`Exit driver mode?`,
    running: msg`The trip is still running. Exiting does not end it.`,
    aboard: (count: number): string =>
      plural(count, { one: '# child is on the bus.', other: '# children are on the bus.' }),
    unsent: (count: number): string =>
      plural(count, {
        one: '# tap is not sent. Scan this bus again to send it.',
        other: '# taps are not sent. Scan this bus again to send them.',
      }),
    allSent: msg`Every tap is now sent.`,
    confirm: msg`Exit now`,
    stay: msg`Stay`,
  },
} as const;
