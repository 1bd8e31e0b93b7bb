import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { MAX_DESIGN_COUNT } from '../../constants/launcher';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { toastRequested } from '../../store/app/slice';
import { DESIGN_LIMIT_MESSAGE } from '../../store/launcher/designCommands';
import { selectDesigns } from '../../store/launcher/selectors';
import type { Design } from '../../types/launcher';
import { DesignMenu } from './design/DesignMenu';
import { DesignRow } from './design/DesignRow';

export function DesignsScreen({ navigation }: ScreenProps<'Designs'>): ReactElement {
  const dispatch = useAppDispatch();
  const designs = useAppSelector(selectDesigns);
  const [menuDesign, setMenuDesign] = useState<Design | null>(null);

  const handleNew = () => {
    if (designs.length < MAX_DESIGN_COUNT) {
      navigation.navigate('DesignEditor', { isNew: true });
    } else {
      dispatch(toastRequested(DESIGN_LIMIT_MESSAGE));
    }
  };

  return (
    <Screen
      header={<ScreenHeader title="Designs" />}
      footer={<Button label="New design" icon={Plus} onPress={handleNew} />}
    >
      <Section footnote="Each widget can show its own design. Hold the widget on your Home Screen, tap Edit Widget, then choose one.">
        <ListCard>
          {designs.map(design => (
            <DesignRow
              key={design.id}
              design={design}
              onPress={() => navigation.navigate('DesignEditor', { designId: design.id })}
              onMenu={() => setMenuDesign(design)}
            />
          ))}
        </ListCard>
      </Section>
      <DesignMenu design={menuDesign} onClose={() => setMenuDesign(null)} />
    </Screen>
  );
}
