import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openExternalUrl } from '../../store/app/openExternalUrl';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const dispatch = useAppDispatch();
  const { title, summary, sections, link } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <Screen header={<ScreenHeader />}>
      <PageTitle title={title} subtitle={summary} />
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="barTitle" role="heading">
            {heading}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
      {link && (
        <Button
          label={link.label}
          variant="neutral"
          icon={ExternalLink}
          onPress={() => dispatch(openExternalUrl(link.url))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gapSmall },
});
