import { G, Rect } from 'react-native-svg';
import type { GuideStep } from '../../components/guides/GuideSteps';
import { PhoneDrawing } from '../../components/guides/PhoneDrawing';
import {
  CENTER_X,
  CONTENT_WIDTH,
  CONTENT_X,
  IconGrid,
  Label,
  Menu,
  PageDots,
  Panel,
  Pill,
  TouchPoint,
  WidgetShape,
} from '../../components/guides/shapes';
import { COLORS } from '../../constants/theme';
import { PageOverviewDrawing } from './PageOverviewDrawing';
import { WallpaperButton } from './WallpaperButton';

const dock = <Panel x={8} y={294} width={204} height={58} radius={28} />;

const libraryCategories = Array.from({ length: 6 }, (_, categoryIndex) => (
  <G
    key={categoryIndex}
    transform={`translate(${CONTENT_X + (categoryIndex % 2) * 100} ${86 + Math.floor(categoryIndex / 2) * 100})`}
  >
    <Rect width={88} height={88} rx={20} fill={COLORS.input} />
    {[0, 1, 2, 3].map(iconIndex => (
      <Rect
        key={iconIndex}
        x={9 + (iconIndex % 2) * 38}
        y={9 + Math.floor(iconIndex / 2) * 38}
        width={32}
        height={32}
        rx={9}
        fill={COLORS.inputBorder}
      />
    ))}
  </G>
));

export const HOME_SCREEN_STEPS: GuideStep[] = [
  {
    title: 'Tap the page dots',
    text: 'Give the widget a page of its own. Then hold an empty spot until things wiggle, and tap the dots above the dock.',
    picture: (
      <PhoneDrawing edge="bottom">
        <WidgetShape y={24} rowCount={5} />
        <Panel x={CENTER_X - 34} y={252} width={68} height={26} radius={13} isHighlighted />
        <PageDots y={265} selectedIndex={0} />
        {dock}
      </PhoneDrawing>
    ),
  },
  {
    title: 'Untick the other pages',
    text: 'Keep only the widget’s page, then tap Done. Nothing is deleted: the pages are just out of sight.',
    picture: <PageOverviewDrawing showsOtherPages={false} />,
  },
  {
    title: 'Every app is still there',
    text: 'Swipe left to the App Library, or pull down on the Home Screen and type its name.',
    picture: (
      <PhoneDrawing>
        <Pill x={CONTENT_X} y={38} width={CONTENT_WIDTH} height={34} text="App Library" isHighlighted />
        {libraryCategories}
      </PhoneDrawing>
    ),
  },
  {
    title: 'Empty the dock',
    text: 'Hold each icon in the dock, tap Remove App, then Remove from Home Screen. It stays in the App Library.',
    picture: (
      <PhoneDrawing edge="bottom">
        <WidgetShape y={24} rowCount={4} />
        <Menu y={204} items={['Delete App', 'Remove from Home Screen']} highlightedIndex={1} />
        {dock}
        <IconGrid y={304} rowCount={1} />
        <TouchPoint x={85} y={323} />
      </PhoneDrawing>
    ),
  },
  {
    title: 'Match the wallpaper',
    text: 'A wallpaper in your design’s colour hides the widget’s edges. The blank Spacer widget moves your list down.',
    controls: <WallpaperButton />,
    picture: (
      <PhoneDrawing>
        <Rect
          x={CONTENT_X}
          y={40}
          width={CONTENT_WIDTH}
          height={84}
          rx={20}
          fill="none"
          stroke={COLORS.accentText}
          strokeDasharray="4 5"
        />
        <Label x={CENTER_X} y={82} text="Spacer" color={COLORS.accentText} anchor="middle" />
        <WidgetShape y={140} rowCount={5} hasFrame={false} />
      </PhoneDrawing>
    ),
  },
  {
    title: 'Try greyscale',
    text: 'In Settings, open Accessibility, Display & Text Size, then Colour Filters. Without colour, apps pull at you less.',
    picture: (
      <PhoneDrawing>
        <Label
          x={CENTER_X}
          y={46}
          text="Colour Filters"
          size={15}
          color={COLORS.text}
          anchor="middle"
          weight="600"
        />
        <Panel x={CONTENT_X} y={76} width={CONTENT_WIDTH} height={42} />
        <Label x={CONTENT_X + 14} y={97} text="Colour Filters" color={COLORS.text} />
        <Rect x={156} y={86} width={38} height={22} rx={11} fill={COLORS.accent} />
        <Rect x={174} y={88} width={18} height={18} rx={9} fill={COLORS.text} />
        <Menu
          y={134}
          items={['Greyscale', 'Red/Green Filter', 'Green/Red Filter', 'Blue/Yellow Filter', 'Colour Tint']}
          highlightedIndex={0}
        />
      </PhoneDrawing>
    ),
  },
  {
    title: 'Bring pages back any time',
    text: 'Hold the Home Screen, tap the dots and tick the pages again. They return exactly as you left them.',
    picture: <PageOverviewDrawing showsOtherPages />,
  },
];
