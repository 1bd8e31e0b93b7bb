import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/launcher/ChipScroller';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectDesigns } from '../../../store/launcher/selectors';

interface DesignSwitchProps {
  designId: string;
  onChange(designId: string): void;
}

export function DesignSwitch({ designId, onChange }: DesignSwitchProps): ReactElement | null {
  const designs = useAppSelector(selectDesigns);
  if (designs.length < 2) {
    return null;
  }
  return (
    <ChipScroller revealedIndex={designs.findIndex(design => design.id === designId)}>
      {designs.map(({ id, name }) => (
        <Chip key={id} label={name} role="radio" isSelected={id === designId} onPress={() => onChange(id)} />
      ))}
    </ChipScroller>
  );
}
