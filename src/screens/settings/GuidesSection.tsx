import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';

export function GuidesSection(): ReactElement {
  const navigation = useAppNavigation();
  const isGuideDone = useAppSelector(state => state.preferences.isGuideDone);

  return (
    <Section title="Guides">
      <ListCard>
        <ListRow
          title="Add the widget"
          subtitle={isGuideDone.widget ? 'Done' : 'Your list, on the Home Screen'}
          icon={LayoutGrid}
          onPress={() => navigation.navigate('WidgetGuide')}
        />
        <ListRow
          title="Hide pages"
          subtitle={isGuideDone.homeScreen ? 'Done' : 'Leave only what you need'}
          icon={Smartphone}
          onPress={() => navigation.navigate('HomeScreenGuide')}
        />
        <ListRow
          title="Connect an app"
          subtitle="For an app that won’t open"
          icon={Link}
          onPress={() => navigation.navigate('ConnectionGuide')}
        />
      </ListCard>
    </Section>
  );
}
