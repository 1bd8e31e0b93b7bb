import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { BorrowableApp } from '../../domain/borrow/borrowAvailability';
import { useServices } from '../../hooks/useServices';
import { formatEndTime } from '../../utils/formatEndTime';
import { BorrowableAppRow } from './BorrowableAppRow';

interface BorrowableAppsProps {
  apps: BorrowableApp[];
  selectedToken: string | undefined;
  onSelect(appToken: string): void;
}

/** The blocked apps, grouped under the rule that blocks them. */
export function BorrowableApps({ apps, selectedToken, onSelect }: BorrowableAppsProps): ReactElement[] {
  const { clock } = useServices();

  const describeRule = ({ name, source, endsAt }: BorrowableApp) => {
    if (source === 'dailyLimit') {
      return `${name} · limit reached`;
    }
    return endsAt === null
      ? `${name} · all week`
      : `${name} · until ${formatEndTime(endsAt, clock.now(), clock.getTimeZone(), clock.uses24HourClock())}`;
  };

  const ruleTexts = apps.map(describeRule);

  return [...new Set(ruleTexts)].map(ruleText => (
    <Section key={ruleText} title={ruleText}>
      <ListCard>
        {apps
          .filter((_app, index) => ruleTexts[index] === ruleText)
          .map(app => (
            <BorrowableAppRow
              key={app.appToken}
              appToken={app.appToken}
              rowNumber={apps.indexOf(app) + 1}
              isSelected={app.appToken === selectedToken}
              onSelect={() => onSelect(app.appToken)}
            />
          ))}
      </ListCard>
    </Section>
  ));
}
