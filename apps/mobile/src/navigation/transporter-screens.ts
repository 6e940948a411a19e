/* All that only a transporter sees. A browser downloads it when it is first needed. */

export { LinkSchoolScreen } from '../screens/entry/LinkSchoolScreen';
export { SchoolScannerScreen } from '../screens/entry/scanner/SchoolScannerScreen';
export { SchoolPickerScreen } from '../screens/entry/school/SchoolPickerScreen';
export { SignInScreen } from '../screens/entry/sign-in/SignInScreen';
export { TwoFactorScreen } from '../screens/entry/sign-in/TwoFactorScreen';
export { transporterRoutes } from './transporter.routes';
