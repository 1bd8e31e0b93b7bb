import Funnel from 'lucide-react-native/icons/funnel';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SITES } from '../../domain/social/sites';
import type { Platform } from '../../types/filters';
import type { OpenMode } from '../../types/social';
import { CheckMark } from '../CheckMark';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const OPTIONS = {
  inApp: { title: 'Filtered website', subtitle: 'Opens in Quietline, with your filters', icon: Funnel },
  native: { title: 'The usual app', subtitle: 'Opens with its feeds, unfiltered', icon: Smartphone },
  undecided: { title: 'Ask next time', subtitle: 'Choose when you open it', icon: MessageCircleQuestionMark },
};

export function getOpenModeTitle(openMode: OpenMode | null): string {
  return OPTIONS[openMode ?? 'undecided'].title;
}

interface OpenModeOptionsProps<Mode> {
  platform: Platform;
  openModes: readonly Mode[];
  value: Mode;
  onChange(openMode: Mode): void;
}

export function OpenModeOptions<Mode extends OpenMode | null>({
  platform,
  openModes,
  value,
  onChange,
}: OpenModeOptionsProps<Mode>): ReactElement {
  return (
    <View role="radiogroup" aria-label={`How ${SITES[platform].name} opens`}>
      <ListCard>
        {openModes.map(openMode => (
          <ListRow
            key={String(openMode)}
            {...OPTIONS[openMode ?? 'undecided']}
            role="radio"
            isChecked={openMode === value}
            accessory={<CheckMark isChecked={openMode === value} />}
            onPress={() => onChange(openMode)}
          />
        ))}
      </ListCard>
    </View>
  );
}
