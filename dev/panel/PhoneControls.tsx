import type { ReactElement } from 'react';
import { CATEGORY_TOKENS_BY_APP } from '../../test/fakes/screenTime/fakeTokens';
import type { Preview } from '../createPreview';
import { PanelRow } from './PanelRow';

export function PhoneControls({ preview }: { preview: Preview }): ReactElement {
  const { appActivity, clock, launcher, network, plan, screenTime } = preview.services;
  const returnToApp = () => {
    appActivity.setIsActive(false);
    appActivity.setIsActive(true);
  };
  const setPickerResult = (applicationTokens: string[], categoryTokens: string[]) =>
    screenTime.setNextPickerResult({ applicationTokens, categoryTokens });

  return (
    <>
      <PanelRow
        title="App"
        actions={
          preview.isAppOpen()
            ? { Quit: preview.closeApp, 'Leave and return': returnToApp }
            : { Launch: preview.openApp }
        }
      />
      <PanelRow
        title="Display"
        actions={{
          '393×852': () => preview.setDisplay('standard', 1),
          '375×667': () => preview.setDisplay('small', 1),
          '200% text': () => preview.setDisplay('standard', 2),
        }}
      />
      <PanelRow
        title="Clock"
        status={new Date(clock.now()).toLocaleString('en-GB', {
          dateStyle: 'full',
          timeStyle: 'short',
          timeZone: clock.getTimeZone(),
        })}
        actions={{
          '+1 min': () => preview.advanceClock(1),
          '+15 min': () => preview.advanceClock(15),
          '+1 h': () => preview.advanceClock(60),
          '+1 day': () => preview.advanceClock(24 * 60),
          'Real time': () => clock.setTime(Date.now()),
        }}
      />
      <PanelRow
        title="Plan"
        status={plan.getState()}
        actions={{
          Free: () => plan.setState('free'),
          Active: () => plan.setState('active'),
          Expired: () => plan.setState('expired'),
          Failing: () => plan.setState('failing'),
        }}
      />
      <PanelRow
        title="Screen Time"
        actions={{
          'Allow at the prompt': () => screenTime.setAuthResponse('approved'),
          'Deny at the prompt': () => screenTime.setAuthResponse('denied'),
          Revoke: () => {
            screenTime.revokeAuth();
            returnToApp();
          },
          'Reach every limit': () =>
            screenTime.getPolicy()?.limits.forEach(({ id }) => screenTime.emitThreshold(id)),
        }}
      />
      <PanelRow
        title="Next picker result"
        actions={{
          'One app': () => setPickerResult(['app:Reddit'], []),
          'Every app': () => setPickerResult(Object.keys(CATEGORY_TOKENS_BY_APP), []),
          'A category': () => setPickerResult([], ['category:Social']),
          Cancelled: () => screenTime.setNextPickerResult(null),
        }}
      />
      <PanelRow
        title="Network"
        status={network.isConnected() ? 'online' : 'offline'}
        actions={{ 'Toggle airplane mode': () => network.setIsConnected(!network.isConnected()) }}
      />
      <PanelRow
        title="Other apps"
        actions={{
          Installed: () => launcher.setUnavailableUrls([]),
          Missing: () => launcher.setUnavailableUrls(['']),
        }}
      />
      <PanelRow
        title="Sample data"
        actions={Object.fromEntries(
          preview.scenarioNames.map(name => [name, () => preview.loadScenarios([name])]),
        )}
      />
    </>
  );
}
