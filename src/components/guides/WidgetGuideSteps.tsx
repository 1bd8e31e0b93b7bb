import type { ReactElement } from 'react';
import { COLORS } from '../../constants/theme';
import { GuideSteps, type GuideStep, type GuideStepsProps } from './GuideSteps';
import { PhoneDrawing } from './PhoneDrawing';
import {
  CENTER_X,
  CONTENT_WIDTH,
  CONTENT_X,
  IconGrid,
  Label,
  Menu,
  PageDots,
  Pill,
  TouchPoint,
  WidgetShape,
} from './shapes';

const STEPS: GuideStep[] = [
  {
    title: 'Hold your Home Screen',
    text: 'Touch and hold an empty spot until the icons wiggle.',
    picture: (
      <PhoneDrawing>
        <IconGrid y={44} rowCount={4} />
        <TouchPoint x={CENTER_X} y={294} />
      </PhoneDrawing>
    ),
  },
  {
    title: 'Tap Edit, then Add Widget',
    text: 'It’s in the top corner; on iOS 17 it’s a plus. Search the list for Quietline.',
    picture: (
      <PhoneDrawing>
        <IconGrid y={62} rowCount={6} />
        <Pill x={CONTENT_X} y={18} width={48} text="Edit" isHighlighted />
        <Pill x={150} y={18} width={54} text="Done" />
        <Menu y={52} width={164} items={['Add Widget', 'Customise', 'Edit Pages']} highlightedIndex={0} />
      </PhoneDrawing>
    ),
  },
  {
    title: 'Pick a size',
    text: 'Swipe between small, medium and large, then tap Add Widget. Large holds the most apps.',
    picture: (
      <PhoneDrawing>
        <Label
          x={CENTER_X}
          y={46}
          text="Quietline"
          size={17}
          color={COLORS.text}
          anchor="middle"
          weight="600"
        />
        <WidgetShape y={76} rowCount={5} />
        <PageDots y={276} selectedIndex={2} />
        <Pill x={CONTENT_X} y={300} width={CONTENT_WIDTH} height={38} text="+  Add Widget" isHighlighted />
      </PhoneDrawing>
    ),
  },
  {
    title: 'Choose your design',
    text: 'Hold the widget, tap Edit Widget, then Design. Every design you save is listed there.',
    picture: (
      <PhoneDrawing>
        <WidgetShape y={40} rowCount={4} />
        <TouchPoint x={160} y={114} />
        <Menu
          y={200}
          width={164}
          items={['Edit Widget', 'Edit Home Screen', 'Remove Widget']}
          highlightedIndex={0}
        />
      </PhoneDrawing>
    ),
  },
];

export function WidgetGuideSteps(props: Omit<GuideStepsProps, 'steps'>): ReactElement {
  return <GuideSteps steps={STEPS} {...props} />;
}
