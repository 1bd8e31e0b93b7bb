import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import type { IconComponent } from '../../types/icon';
import type { CheckInChange, Mood } from '../../types/insights';
import type { AppRoute } from '../../types/routes';

interface Option {
  label: string;
  icon: IconComponent;
}

export const MOOD_OPTIONS: Record<Mood, Option> = {
  1: { label: 'Hard', icon: CloudLightning },
  2: { label: 'Uneven', icon: CloudRain },
  3: { label: 'Okay', icon: Cloud },
  4: { label: 'Good', icon: CloudSun },
  5: { label: 'Great', icon: Sun },
};

export const CHANGE_OPTIONS: Record<CheckInChange, Option & { linkLabel: string; route: AppRoute }> = {
  launcher: {
    label: 'Fewer apps',
    icon: List,
    linkLabel: 'Edit your launcher',
    route: { name: 'LauncherEditor' },
  },
  homeScreen: {
    label: 'Quieter Home Screen',
    icon: Smartphone,
    linkLabel: 'Hide Home Screen pages',
    route: { name: 'HomeScreenGuide' },
  },
  timeBlock: {
    label: 'Protected hours',
    icon: Shield,
    linkLabel: 'Add a time block',
    route: { name: 'TimeBlockEditor' },
  },
  dailyLimit: {
    label: 'Less time in an app',
    icon: Gauge,
    linkLabel: 'Add a daily limit',
    route: { name: 'DailyLimitEditor' },
  },
  focus: { label: 'More Focus', icon: Timer, linkLabel: 'Start a Focus', route: { name: 'Focus' } },
  borrow: {
    label: 'Fewer Borrows',
    icon: Hourglass,
    linkLabel: 'Adjust Borrow',
    route: { name: 'BorrowSettings' },
  },
  filters: {
    label: 'Less scrolling',
    icon: Funnel,
    linkLabel: 'Choose social filters',
    route: { name: 'Tabs', params: { screen: 'Social' } },
  },
};
