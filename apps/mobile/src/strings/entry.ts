import { API_ERRORS, SEARCH_MIN_LENGTH, type ErrorCode } from '@school-transport/types';
import { common } from './common';

/** For what the phone can tell by itself, in the words that the server would use. */
const asServerSays = (code: ErrorCode): string => API_ERRORS[code][1];

export const entry = {
  changeRole: 'Change role',
  roles: {
    transporter: { name: 'Transporter', does: 'Manage buses and their codes' },
    driver: { name: 'Driver', does: 'Scan your bus, mark children' },
  },
  steps: { school: 'Your school', role: 'Your role', signIn: 'Sign in', scan: 'Scan your bus' },

  welcome: {
    tagline: 'Know who is on every bus.',
    internet: 'Internet access is needed.',
    offline: 'You are offline. Internet access is needed.',
    changeSchool: 'Change school',
    notices: {
      revoked: {
        title: asServerSays('access_revoked'),
        message: 'Ask your transporter for the new bus code.',
      },
      expired: { title: 'Signed out', message: asServerSays('no_session') },
    },
  },

  school: {
    search: 'School name or code',
    hint: `Type at least ${SEARCH_MIN_LENGTH} characters.`,
    find: 'Find your school',
    searching: 'Searching for schools',
    noMatch: (typed: string) => `No school matches “${typed}”`,
    noMatchHelp: 'Check the spelling, or ask your transport office for the school’s code.',
    place: (city: string, code: string) => `${city} · ${code}`,
    linked: 'Your schools',
    loading: 'Loading your schools',
    active: 'Active',
    noneLinked: 'No schools linked to this account. Contact your transport office.',
    notLinked: (school: string) =>
      `This account is not linked to ${school}. Choose one of your schools.`,
  },

  signIn: {
    email: 'Email',
    password: 'Password',
    submit: 'Sign in',
    scanQr: 'Scan school QR',
    qrHelp: 'New here, or forgot your password? Your transport office can give you a school QR.',
    twoFactor: 'Two-factor code',
    code: '6-digit code',
    codeHint: 'Your authenticator app shows it.',
    codeHelp: 'Lost your authenticator? Your transport office can turn two-factor off for you.',
    verify: 'Verify',
    scanAgain: 'That took too long. Scan your school QR again.',
  },

  scanner: {
    viewfinder: 'Camera viewfinder',
    starting: 'Starting the camera…',
    checking: 'Checking the code…',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    fromPhoto: 'Scan from a photo',
    noCodeInPhoto: 'No QR code was found in that photo. Try a sharper one.',
    unreadablePhoto: 'That photo could not be read. Try again, or choose another.',
    notStored: 'The bus could not be saved on this phone. Free some storage and try again.',
    denied: {
      title: 'Camera access is off',
      message: 'The camera is used only to read QR codes. Allow it in settings, then come back.',
    },
    openSettings: 'Open settings',
    settingsByHand:
      'Settings cannot be opened from here. In a browser, press the icon beside the address and allow the camera.',
    noCamera: {
      title: 'No camera available',
      message: 'There is no camera, or another app is using it. Scan from a photo instead.',
    },
    driver: {
      aim: 'Point at the bus’s QR code',
      foreign: asServerSays('not_a_bus_code'),
      otherKind: asServerSays('transporter_code'),
      otherKindHelp: 'Scan the bus’s Driver QR, or change role to sign in with this one.',
    },
    enrol: {
      aim: 'Point at your school QR',
      foreign: asServerSays('not_an_enrolment_code'),
      otherKind: 'This is a bus code',
      otherKindHelp: 'Scan your school QR, or change role to drive this bus.',
    },
    otherSchool: {
      title: 'This bus is from another school',
      message: (bus: string, theirs: string, chosen: string) =>
        `You chose ${chosen}, but this code is for ${common.busName(bus)} at ${theirs}.`,
      confirm: 'Open this bus',
      decline: 'Scan another code',
    },
  },
} as const;
