import ArmchairIcon from 'lucide-react-native/icons/armchair';
import BabyIcon from 'lucide-react-native/icons/baby';
import BackpackIcon from 'lucide-react-native/icons/backpack';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import BikeIcon from 'lucide-react-native/icons/bike';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import CameraIcon from 'lucide-react-native/icons/camera';
import CarIcon from 'lucide-react-native/icons/car';
import ClapperboardIcon from 'lucide-react-native/icons/clapperboard';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import DicesIcon from 'lucide-react-native/icons/dices';
import DrillIcon from 'lucide-react-native/icons/drill';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import Gamepad2Icon from 'lucide-react-native/icons/gamepad-2';
import GemIcon from 'lucide-react-native/icons/gem';
import GiftIcon from 'lucide-react-native/icons/gift';
import GlassesIcon from 'lucide-react-native/icons/glasses';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import GuitarIcon from 'lucide-react-native/icons/guitar';
import HammerIcon from 'lucide-react-native/icons/hammer';
import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import HouseIcon from 'lucide-react-native/icons/house';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LaptopIcon from 'lucide-react-native/icons/laptop';
import LuggageIcon from 'lucide-react-native/icons/luggage';
import MountainSnowIcon from 'lucide-react-native/icons/mountain-snow';
import MusicIcon from 'lucide-react-native/icons/music';
import PackageIcon from 'lucide-react-native/icons/package';
import PaintRollerIcon from 'lucide-react-native/icons/paint-roller';
import PaletteIcon from 'lucide-react-native/icons/palette';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import PawPrintIcon from 'lucide-react-native/icons/paw-print';
import PlugIcon from 'lucide-react-native/icons/plug';
import PuzzleIcon from 'lucide-react-native/icons/puzzle';
import SailboatIcon from 'lucide-react-native/icons/sailboat';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import ShirtIcon from 'lucide-react-native/icons/shirt';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SproutIcon from 'lucide-react-native/icons/sprout';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import TentIcon from 'lucide-react-native/icons/tent';
import UmbrellaIcon from 'lucide-react-native/icons/umbrella';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import WrenchIcon from 'lucide-react-native/icons/wrench';

export const CATEGORY_ICONS = {
  armchair: ArmchairIcon,
  baby: BabyIcon,
  backpack: BackpackIcon,
  banknote: BanknoteIcon,
  bike: BikeIcon,
  'book-open': BookOpenIcon,
  briefcase: BriefcaseIcon,
  camera: CameraIcon,
  car: CarIcon,
  clapperboard: ClapperboardIcon,
  coffee: CoffeeIcon,
  'cooking-pot': CookingPotIcon,
  dices: DicesIcon,
  drill: DrillIcon,
  dumbbell: DumbbellIcon,
  'file-text': FileTextIcon,
  'gamepad-2': Gamepad2Icon,
  gem: GemIcon,
  gift: GiftIcon,
  glasses: GlassesIcon,
  'graduation-cap': GraduationCapIcon,
  guitar: GuitarIcon,
  hammer: HammerIcon,
  headphones: HeadphonesIcon,
  house: HouseIcon,
  'key-round': KeyRoundIcon,
  laptop: LaptopIcon,
  luggage: LuggageIcon,
  'mountain-snow': MountainSnowIcon,
  music: MusicIcon,
  package: PackageIcon,
  'paint-roller': PaintRollerIcon,
  palette: PaletteIcon,
  'party-popper': PartyPopperIcon,
  'paw-print': PawPrintIcon,
  plug: PlugIcon,
  puzzle: PuzzleIcon,
  sailboat: SailboatIcon,
  scissors: ScissorsIcon,
  shirt: ShirtIcon,
  smartphone: SmartphoneIcon,
  sprout: SproutIcon,
  stethoscope: StethoscopeIcon,
  tent: TentIcon,
  umbrella: UmbrellaIcon,
  utensils: UtensilsIcon,
  volleyball: VolleyballIcon,
  wrench: WrenchIcon,
};
