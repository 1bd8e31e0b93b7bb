import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { Section } from '../../components/Section';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { FeedbackSection } from './FeedbackSection';
import { GuidesSection } from './GuidesSection';
import { ProtectionSection } from './ProtectionSection';
import { ResetDataRow } from './ResetDataRow';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { appVersion, buildNumber } = useServices().deviceInfo;

  return (
    <TabScreen>
      <PageTitle title="Settings" subtitle="No account. Your data stays on this iPhone." />
      <ProtectionSection />
      <FeedbackSection />
      <GuidesSection />
      <Section title="About">
        <ListCard>
          <ListRow
            title="Privacy"
            icon={Hand}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            title="Terms of use"
            icon={FileText}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow title="Licences" icon={Scale} onPress={() => navigation.navigate('Licenses')} />
        </ListCard>
      </Section>
      <ListCard>
        <ResetDataRow />
      </ListCard>
      <AppText variant="caption" align="center" selectable>
        Quietline {appVersion} ({buildNumber})
      </AppText>
    </TabScreen>
  );
}
