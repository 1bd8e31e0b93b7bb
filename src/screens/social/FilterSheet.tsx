import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { LaunchDelayRow } from '../../components/LaunchDelayRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { COLORS } from '../../constants/theme';
import { getFilterKeys } from '../../domain/social/filterPacks';
import { SITE_LIMITS } from '../../domain/social/siteLimits';
import { SITES } from '../../domain/social/sites';
import { getEnabledFilterKeys } from '../../domain/social/socialSettings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { setPlatformLaunchDelay, signOutOfPlatform } from '../../store/social/commands';
import { selectPlatformSettings } from '../../store/social/selectors';
import type { FilterKey, Platform } from '../../types/filters';
import { FilterRow } from './FilterRow';

interface FilterSheetProps {
  platform: Platform;
  isOpen: boolean;
  /** The main button. */
  children: ReactNode;
  onClose(): void;
  /** Called before the website's data is removed. */
  onSignOut?(): void;
}

export function FilterSheet({
  platform,
  isOpen,
  children,
  onClose,
  onSignOut,
}: FilterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => selectPlatformSettings(state, platform));
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const { name } = SITES[platform];
  const enabledFilterKeys = getEnabledFilterKeys(settings);

  const handleReport = (filterKey: FilterKey) => {
    onClose();
    navigation.navigate('Feedback', { platform, filterKey });
  };

  const handleSignOut = () => {
    onClose();
    onSignOut?.();
    dispatch(signOutOfPlatform(platform));
  };

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirmingSignOut}
        title={`Hide on ${name}`}
        footer={children}
        onClose={onClose}
      >
        <Section footnote={`Filters apply here, not in the ${name} app.`}>
          <ListCard>
            {getFilterKeys(platform).map(filterKey => (
              <FilterRow
                key={filterKey}
                platform={platform}
                filterKey={filterKey}
                isOn={enabledFilterKeys.includes(filterKey)}
                onReport={() => handleReport(filterKey)}
              />
            ))}
          </ListCard>
        </Section>
        <Section footnote={SITE_LIMITS[platform].join(' ')}>
          <ListCard>
            <LaunchDelayRow
              delaySeconds={settings.launchDelaySeconds}
              onChange={delaySeconds => dispatch(setPlatformLaunchDelay(platform, delaySeconds))}
            />
            <ListRow
              title="Sign out"
              accessory={<LogOut size={18} color={COLORS.textFaint} />}
              onPress={() => setIsConfirmingSignOut(true)}
            />
          </ListCard>
        </Section>
      </Sheet>
      <ActionSheet
        isOpen={isConfirmingSignOut}
        title={`Sign out of ${name}?`}
        message={`This removes the website’s cookies and data from Quietline. Your filters and the ${name} app stay as they are.`}
        actions={[{ label: `Sign out of ${name}`, variant: 'destructive', onPress: handleSignOut }]}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </>
  );
}
