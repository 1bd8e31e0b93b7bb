import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { PhoneDrawing } from '../../components/guides/PhoneDrawing';
import { CENTER_X, CONTENT_WIDTH, CONTENT_X, Label, Menu, Panel, Pill } from '../../components/guides/shapes';
import { COLORS } from '../../constants/theme';

export function NewShortcutDrawing(): ReactElement {
  return (
    <PhoneDrawing>
      <Pill x={170} y={20} width={34} height={34} text="+" isHighlighted />
      <Label x={CONTENT_X} y={74} text="Shortcuts" size={20} color={COLORS.text} weight="600" />
      {Array.from({ length: 8 }, (_, index) => (
        <Rect
          key={index}
          x={CONTENT_X + (index % 2) * 99}
          y={102 + Math.floor(index / 2) * 72}
          width={89}
          height={62}
          rx={16}
          fill={COLORS.input}
        />
      ))}
    </PhoneDrawing>
  );
}

export function OpenAppActionDrawing(): ReactElement {
  return (
    <PhoneDrawing>
      <Label
        x={CENTER_X}
        y={40}
        text="New Shortcut"
        size={14}
        color={COLORS.text}
        anchor="middle"
        weight="600"
      />
      <Panel x={CONTENT_X} y={68} width={CONTENT_WIDTH} height={50} />
      <Label x={CONTENT_X + 14} y={93} text="Open" size={14} color={COLORS.text} />
      <Pill x={76} y={80} width={52} text="App" isHighlighted />
      <Pill x={CONTENT_X} y={176} width={CONTENT_WIDTH} height={34} text="Search Actions" />
      <Menu y={222} items={['Open App', 'Open URLs', 'Open File']} highlightedIndex={0} />
    </PhoneDrawing>
  );
}

export function RenameShortcutDrawing(): ReactElement {
  return (
    <PhoneDrawing>
      <Pill x={CONTENT_X} y={26} width={104} text="Open App" isHighlighted />
      <Pill x={150} y={26} width={54} text="Done" />
      <Menu
        y={62}
        width={170}
        items={['Rename', 'Choose Icon', 'Duplicate', 'Add to Home Screen']}
        highlightedIndex={0}
      />
    </PhoneDrawing>
  );
}
