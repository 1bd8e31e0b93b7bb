import { useState, type ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { shareWallpaper } from '../../../store/launcher/shareWallpaper';
import type { DesignDraft } from '../../../types/launcher';
import { formatCount } from '../../../utils/formatCount';
import { DesignNameSheet } from './DesignNameSheet';
import { EntryChoiceSheet } from './EntryChoiceSheet';

interface DesignOptionsProps {
  draft: DesignDraft;
  /** False for a new design, which is named when it is saved. */
  showsName: boolean;
  onChange(changes: Partial<DesignDraft>): void;
}

export function DesignOptions({ draft, showsName, onChange }: DesignOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'name' | 'entries' | null>(null);
  const handleClose = () => setOpenSheet(null);

  const handleRename = async (name: string) => {
    onChange({ name });
    handleClose();
  };

  return (
    <>
      <ListCard>
        {showsName && <ListRow title="Name" subtitle={draft.name} onPress={() => setOpenSheet('name')} />}
        <ListRow
          title="Apps in this design"
          subtitle={formatCount(draft.entryIds.length, 'app')}
          onPress={() => setOpenSheet('entries')}
        />
        <ToggleRow
          title="Show the date"
          subtitle="A quiet line above your apps"
          isOn={draft.showsDate}
          onChange={showsDate => onChange({ showsDate })}
        />
      </ListCard>
      <Section
        title="Blend in"
        footnote="To fill the space around your launcher, add Quietline’s Spacer widget. It is blank, and takes a design’s background."
      >
        <ListCard>
          <ListRow
            title="Matching wallpaper"
            subtitle="Save an image in this background colour, so the widget’s edges disappear"
            onPress={() => dispatch(shareWallpaper(draft.backgroundColor))}
          />
        </ListCard>
      </Section>
      <DesignNameSheet
        title="Rename design"
        initialName={openSheet === 'name' ? draft.name : undefined}
        submitLabel="Use this name"
        onSubmit={handleRename}
        onClose={handleClose}
      />
      <EntryChoiceSheet
        isOpen={openSheet === 'entries'}
        entryIds={draft.entryIds}
        onChange={entryIds => onChange({ entryIds })}
        onClose={handleClose}
      />
    </>
  );
}
