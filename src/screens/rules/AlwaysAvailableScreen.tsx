import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { UnlockCard } from '../../components/rules/UnlockCard';
import { useAlwaysAvailablePicker } from '../../components/rules/useAlwaysAvailablePicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { MAX_ALWAYS_AVAILABLE_COUNT } from '../../constants/protection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectRulesSettings } from '../../store/rules/selectors';
import { formatCount } from '../../utils/formatCount';

export function AlwaysAvailableScreen(): ReactElement {
  const { TokenLabel } = useServices().views;
  const { alwaysAvailableTokens: tokens, isAlwaysAvailableVoid } = useAppSelector(selectRulesSettings);
  const pickAlwaysAvailableApps = useAlwaysAvailablePicker();

  return (
    <Screen
      header={<ScreenHeader title="Always available" />}
      footer={
        <Button label={tokens.length > 0 ? 'Change apps' : 'Choose apps'} onPress={pickAlwaysAvailableApps} />
      }
    >
      {!isAlwaysAvailableVoid && <UnlockCard />}
      {tokens.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          title={isAlwaysAvailableVoid ? 'Choose these apps again' : 'Keep the essentials open'}
          message="No rule or Focus session blocks these apps. Start with Quietline and Shortcuts, which your launcher needs."
        />
      ) : (
        <>
          <AppText>No rule or Focus session blocks these apps.</AppText>
          <Section
            title={formatCount(tokens.length, 'app')}
            footnote={`Keep Quietline and Shortcuts here, because your launcher opens apps through them. iOS allows up to ${MAX_ALWAYS_AVAILABLE_COUNT} apps.`}
          >
            <ListCard>
              {tokens.map(token => (
                <TokenLabel key={token} token={token} kind="application" style={styles.app} />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  app: { width: '100%', height: 58 },
});
