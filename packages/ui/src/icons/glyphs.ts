// Each icon is imported by its own path: the package's index would bundle all 1,500.
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SortAscendingIcon } from 'phosphor-react-native/src/icons/SortAscending';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { SteeringWheelIcon } from 'phosphor-react-native/src/icons/SteeringWheel';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';

// Those paths lead to Phosphor's source, which passes a prop that react-native-svg does not declare.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}

export const glyphs = {
  absent: UserMinusIcon,
  account: UserCircleIcon,
  adult: UsersIcon,
  back: ArrowLeftIcon,
  bus: BusIcon,
  call: PhoneIcon,
  cameraOff: CameraSlashIcon,
  cancel: ProhibitIcon,
  check: CheckIcon,
  checkbox: SquareIcon,
  checkboxOn: CheckSquareIcon,
  child: StudentIcon,
  close: XIcon,
  clock: ClockIcon,
  done: CheckCircleIcon,
  driver: SteeringWheelIcon,
  dropOff: HouseIcon,
  end: FlagCheckeredIcon,
  error: WarningCircleIcon,
  exit: SignOutIcon,
  feedback: ChatCircleTextIcon,
  filter: FunnelIcon,
  forward: CaretRightIcon,
  guest: UserPlusIcon,
  hide: EyeSlashIcon,
  info: InfoIcon,
  install: DownloadSimpleIcon,
  internet: WifiHighIcon,
  key: KeyIcon,
  language: TranslateIcon,
  mail: EnvelopeSimpleIcon,
  menu: DotsThreeVerticalIcon,
  note: NoteIcon,
  offline: WifiSlashIcon,
  pending: CloudArrowUpIcon,
  photo: ImageIcon,
  qr: QrCodeIcon,
  refresh: ArrowsClockwiseIcon,
  school: GraduationCapIcon,
  search: MagnifyingGlassIcon,
  send: PaperPlaneTiltIcon,
  settings: GearIcon,
  share: ShareNetworkIcon,
  shield: ShieldCheckIcon,
  show: EyeIcon,
  sort: SortAscendingIcon,
  start: PlayIcon,
  stop: MapPinIcon,
  switch: ArrowsLeftRightIcon,
  torch: FlashlightIcon,
  transporter: ClipboardTextIcon,
  undo: ArrowUUpLeftIcon,
  unmarked: CircleIcon,
  warning: WarningIcon,
};

export type IconName = keyof typeof glyphs;

/** Bare strokes, which have no body to tint and are drawn bold instead. */
export const STROKE_ONLY: ReadonlySet<IconName> = new Set([
  'back',
  'check',
  'close',
  'forward',
  'language',
  'menu',
  'refresh',
  'search',
  'sort',
  'switch',
  'undo',
]);

/** Arrows and the like, which are mirrored in a right-to-left language. */
export const POINTING: ReadonlySet<IconName> = new Set(['back', 'exit', 'forward', 'send', 'undo']);
