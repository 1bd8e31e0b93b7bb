import { useState, type ReactElement } from 'react';
import { PLATFORMS, SITES } from '../../domain/social/sites';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { setOpenMode } from '../../store/social/commands';
import { selectSocialSettings } from '../../store/social/selectors';
import type { Platform } from '../../types/filters';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { getOpenModeTitle, OpenModeOptions } from './OpenModeOptions';
import { PLATFORM_ICONS } from './platformIcons';

const OPEN_MODES = ['inApp', 'native', null] as const;

/** The first-open choice of every platform. It has an effect only with the plan. */
export function OpenModeSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSocialSettings);
  const [editedPlatform, setEditedPlatform] = useState<Platform | null>(null);

  return (
    <Section
      title="How social apps open"
      footnote="This applies to your launcher. The Social tab always opens the filtered website."
    >
      <ListCard>
        {PLATFORMS.map(platform => (
          <ListRow
            key={platform}
            title={SITES[platform].name}
            subtitle={getOpenModeTitle(settings[platform].openMode)}
            icon={PLATFORM_ICONS[platform]}
            onPress={() => setEditedPlatform(platform)}
          />
        ))}
      </ListCard>
      <Sheet
        isOpen={editedPlatform !== null}
        title={editedPlatform ? `How ${SITES[editedPlatform].name} opens` : ''}
        onClose={() => setEditedPlatform(null)}
      >
        {editedPlatform && (
          <OpenModeOptions
            platform={editedPlatform}
            openModes={OPEN_MODES}
            value={settings[editedPlatform].openMode}
            onChange={openMode => {
              dispatch(setOpenMode(editedPlatform, openMode));
              setEditedPlatform(null);
            }}
          />
        )}
      </Sheet>
    </Section>
  );
}
