import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { BorrowableApp } from '../../domain/borrow/borrowAvailability';
import { useFormatTime } from '../../hooks/useFormatTime';
import { BorrowableAppRow } from './BorrowableAppRow';

interface BorrowableAppsProps {
  apps: BorrowableApp[];
  selectedToken: string | undefined;
  onSelect(appToken: string): void;
}

/** The blocked apps, grouped under the rule that blocks them. */
export function BorrowableApps({ apps, selectedToken, onSelect }: BorrowableAppsProps): ReactElement[] {
  const formatTime = useFormatTime();

  const describeRule = ({ name, source, endsAt }: BorrowableApp) => {
    if (source === 'dailyLimit') {
      return `${name} · limit reached`;
    }
    return endsAt === null ? `${name} · all week` : `${name} · until ${formatTime(endsAt)}`;
  };

  return [...new Set(apps.map(describeRule))].map(ruleText => (
    <Section key={ruleText} title={ruleText}>
      <ListCard>
        {apps
          .filter(app => describeRule(app) === ruleText)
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
