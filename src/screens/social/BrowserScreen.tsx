import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LaunchPause } from '../../components/LaunchPause';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SITES } from '../../domain/social/sites';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlatformSettings } from '../../store/social/selectors';
import { Browser } from './Browser';
import { usePlatformClosure } from './usePlatformClosure';

/** Every way into a website ends here, so this is the one place that enforces closing rules and the pause. */
export function BrowserScreen({ navigation, route: { params } }: ScreenProps<'Browser'>): ReactElement {
  const { platform, url = SITES[platform].homeUrl } = params;
  const { name } = SITES[platform];
  const closure = usePlatformClosure(platform);
  const delaySeconds = useAppSelector(state => selectPlatformSettings(state, platform).launchDelaySeconds);
  // A launcher entry reuses an open screen with new `params`, which start a new visit with its own pause.
  // A pause turned on during a visit applies to the next one, and a closing rule ends the visit.
  const [admittedParams, setAdmittedParams] = useState<typeof params | null>(null);
  const needsPause = admittedParams !== params && delaySeconds > 0 && !params.hasPaused;
  const nextAdmittedParams = closure || needsPause ? null : params;
  if (nextAdmittedParams !== admittedParams) {
    setAdmittedParams(nextAdmittedParams);
  }

  if (closure) {
    return (
      <Screen
        header={<ScreenHeader title={name} dismissKind="close" />}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <EmptyState icon={Lock} tone="success" title={closure.statusText} message={closure.reasonText} />
      </Screen>
    );
  }
  if (needsPause) {
    return (
      <LaunchPause
        key={platform}
        subjectName={name}
        delaySeconds={delaySeconds}
        onContinue={() => setAdmittedParams(params)}
        onBackOut={navigation.goBack}
      />
    );
  }
  return <Browser key={url} platform={platform} initialUrl={url} />;
}
