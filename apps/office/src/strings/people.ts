export const people = {
  about: 'If someone has forgotten their password, invite them again.',
  transporters: {
    title: 'Transporters',
    about: 'They watch the buses in the phone app.',
    invite: 'Invite a transporter',
    none: 'No transporters yet.',
  },
  staff: {
    title: 'Office staff',
    about: 'They use this page.',
    invite: 'Invite staff',
    none: 'No staff yet.',
  },
  status: 'Status',
  active: 'Active',
  invited: 'Invited',
  locked: 'Locked',
  disabled: 'Disabled',
  twoFactor: 'Two-factor',
  allSchools: 'All schools',
  you: 'This is you',
  notYours: 'Not yours to change',

  invite: 'Invite',
  forAllSchools: (school: string): string => `For all schools, not only ${school}`,
  invitationFor: (email: string): string => `Invitation for ${email}`,
  scanSteps: (address: string, school: string): string =>
    `On their phone they open ${address}, choose ${school} and Transporter, and then "Scan school QR".`,
  invitationCode: "The invitation's QR code",
  savePicture: 'Save as a picture',
  link: 'Copy this link and send it to them',
  worksOnce: (until: string): string =>
    `It opens their account, so give it to nobody else. It works once, until ${until}.`,

  unlock: 'Unlock',
  resetTwoFactor: 'Turn two-factor off',
  resetMessage: (email: string): string =>
    `Do this only if you are sure that it is ${email} who has asked. Their password alone will then open the account.`,
  removeTitle: (email: string): string => `Remove ${email}?`,
  removeTransporter: (school: string): string =>
    `They lose ${school} at once. They may have kept its buses' codes, so every bus gets a new one: its driver is signed out, and needs a new card.`,
  everySchool: 'every school',
  removeStaff: (school: string): string => `They lose the office of ${school} at once.`,
  newCardsTitle: 'Print new cards now',
  newCards: (numbers: string[]): string =>
    `The drivers of these buses must scan a new card: ${numbers.join(', ')}. Print the cards under Buses.`,
};
