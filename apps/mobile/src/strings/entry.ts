import { msg, t } from '@lingui/core/macro';
import { API_ERRORS } from '@school-transport/types';
import { common } from './common';
import { isolated } from './dotted';
import { translated } from './translated';

export const entry = translated({
  changeRole: msg`Change role`,
  roles: {
    transporter: { name: msg`Transporter`, does: msg`Manage buses and their codes` },
    driver: { name: msg`Driver`, does: msg`Scan your bus, mark children` },
  },
  steps: {
    school: msg`Your school`,
    role: msg`Your role`,
    signIn: 'Sign in',
    scan: msg`Scan your bus`,
  },

  welcome: {
    tagline: msg`Know who is on every bus.`,
    internet: msg`Internet access is needed.`,
    offline: msg`You are offline. Internet access is needed.`,
    changeSchool: msg`Change school`,
    notices: {
      revoked: {
        title: msg`Access revoked`,
        message: msg`Ask your transporter for the new bus code.`,
      },
      expired: { title: msg`Signed out`, message: msg`Your session has ended. Sign in again.` },
    },
  },

  school: {
    search: msg`School name or code`,
    hint: (count: number) => t`Type at least ${count} characters.`,
    find: msg`Find your school`,
    searching: msg`Searching for schools`,
    noMatch: (typed: string) => t`No school matches “${{ typed: isolated(typed) }}”`,
    noMatchHelp: msg`Check the spelling, or ask your transport office for the school’s code.`,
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
    codeHint: 'Your authenticator app shows it.',
    codeHelp: 'Lost your authenticator? Your transport office can turn two-factor off for you.',
    verify: 'Verify',
    scanAgain: 'That took too long. Scan your school QR again.',
  },

  scanner: {
    viewfinder: msg`Camera viewfinder`,
    starting: msg`Starting the camera…`,
    checking: msg`Checking the code…`,
    torchOn: msg`Turn torch on`,
    torchOff: msg`Turn torch off`,
    fromPhoto: msg`Scan from a photo`,
    noCodeInPhoto: msg`No QR code was found in that photo. Try a sharper one.`,
    unreadablePhoto: msg`That photo could not be read. Try again, or choose another.`,
    notStored: msg`The bus could not be saved on this phone. Free some storage and try again.`,
    denied: {
      title: msg`Camera access is off`,
      message: msg`The camera is used only to read QR codes. Allow it in settings, then come back.`,
    },
    openSettings: msg`Open settings`,
    settingsByHand: msg`Settings cannot be opened from here. In a browser, press the icon beside the address. Then allow the camera.`,
    noCamera: {
      title: msg`No camera available`,
      message: msg`There is no camera, or another app is using it. Scan from a photo instead.`,
    },
    driver: {
      aim: msg`Point at the bus’s QR code`,
      foreign: msg`This is not a bus code.`,
      otherKind: msg`This is a transporter code`,
      otherKindHelp: msg`Scan the bus’s Driver QR, or change role to sign in with this one.`,
    },
    enrol: {
      aim: 'Point at your school QR',
      foreign: API_ERRORS.not_an_enrolment_code[1],
      otherKind: 'This is a bus code',
      otherKindHelp: 'Scan your school QR, or change role to drive this bus.',
    },
    otherSchool: {
      title: msg`This bus is from another school`,
      message: (bus: string, theirs: string, chosen: string) =>
        t`You chose ${{ chosen: isolated(chosen) }}. This code is for ${{ bus: common.busName(bus) }} at ${{ school: isolated(theirs) }}.`,
      confirm: msg`Open this bus`,
      decline: msg`Scan another code`,
    },
  },
});
