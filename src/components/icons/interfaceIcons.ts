import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ArrowDownLeftIcon from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronsLeftIcon from 'lucide-react-native/icons/chevrons-left';
import ChevronsRightIcon from 'lucide-react-native/icons/chevrons-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import CoinsIcon from 'lucide-react-native/icons/coins';
import Columns3Icon from 'lucide-react-native/icons/columns-3';
import ContactIcon from 'lucide-react-native/icons/contact';
import CopyIcon from 'lucide-react-native/icons/copy';
import FileInputIcon from 'lucide-react-native/icons/file-input';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import HistoryIcon from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagesIcon from 'lucide-react-native/icons/images';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import InfoIcon from 'lucide-react-native/icons/info';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import LockIcon from 'lucide-react-native/icons/lock';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShapesIcon from 'lucide-react-native/icons/shapes';
import Share2Icon from 'lucide-react-native/icons/share-2';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import TrashIcon from 'lucide-react-native/icons/trash';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';

export const INTERFACE_ICONS = {
  archive: ArchiveIcon,
  'archive-restore': ArchiveRestoreIcon,
  'arrow-down-left': ArrowDownLeftIcon,
  'arrow-down-up': ArrowDownUpIcon,
  'arrow-up-right': ArrowUpRightIcon,
  'badge-check': BadgeCheckIcon,
  bell: BellIcon,
  'bell-off': BellOffIcon,
  'bell-ring': BellRingIcon,
  calendar: CalendarIcon,
  'calendar-plus': CalendarPlusIcon,
  check: CheckIcon,
  'check-check': CheckCheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'chevrons-left': ChevronsLeftIcon,
  'chevrons-right': ChevronsRightIcon,
  'circle-alert': CircleAlertIcon,
  clock: ClockIcon,
  coins: CoinsIcon,
  'columns-3': Columns3Icon,
  contact: ContactIcon,
  copy: CopyIcon,
  'file-input': FileInputIcon,
  'file-spreadsheet': FileSpreadsheetIcon,
  history: HistoryIcon,
  image: ImageIcon,
  images: ImagesIcon,
  infinity: InfinityIcon,
  info: InfoIcon,
  languages: LanguagesIcon,
  lock: LockIcon,
  'message-circle': MessageCircleIcon,
  'message-square': MessageSquareIcon,
  pencil: PencilIcon,
  plus: PlusIcon,
  repeat: RepeatIcon,
  'rotate-ccw': RotateCcwIcon,
  search: SearchIcon,
  'search-x': SearchXIcon,
  settings: SettingsIcon,
  shapes: ShapesIcon,
  'share-2': Share2Icon,
  'shield-check': ShieldCheckIcon,
  'sun-moon': SunMoonIcon,
  trash: TrashIcon,
  'undo-2': Undo2Icon,
  'user-plus': UserPlusIcon,
  users: UsersIcon,
  'wifi-off': WifiOffIcon,
  x: XIcon,
};
