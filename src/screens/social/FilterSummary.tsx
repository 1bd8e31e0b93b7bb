import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { COLORS } from '../../constants/theme';
import { getFilterText } from '../../domain/social/filterTexts';
import { getEnabledFilterKeys } from '../../domain/social/socialSettings';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlatformSettings } from '../../store/social/selectors';
import type { Platform } from '../../types/filters';

interface FilterSummaryProps {
  platform: Platform;
}

/** Lists the filters that are on, if any. */
export function FilterSummary({ platform }: FilterSummaryProps): ReactElement | null {
  const filterKeys = getEnabledFilterKeys(useAppSelector(state => selectPlatformSettings(state, platform)));
  if (filterKeys.length === 0) {
    return null;
  }
  return (
    <Section title="Hidden on the website">
      <ListCard>
        {filterKeys.map(filterKey => {
          const { name, detail } = getFilterText(platform, filterKey);
          return (
            <ListRow
              key={filterKey}
              title={name}
              subtitle={detail}
              accessory={<EyeOff size={18} color={COLORS.textFaint} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
