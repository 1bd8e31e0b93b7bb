import type { ReactElement } from 'react';
import { CATEGORY_TOKENS_BY_APP, getTokenName } from '../../test/fakes/screenTime/fakeTokens';
import type { Preview } from '../createPreview';
import { PanelRow } from './PanelRow';

/** What the widget, the shields and the notification center would show. */
export function PhoneReadout({ preview }: { preview: Preview }): ReactElement {
  const { clock, launcher, notifications, screenTime } = preview.services;
  const { designs = [], entries = [] } = launcher.getLauncherFile() ?? {};
  const shieldedNames = Object.keys(CATEGORY_TOKENS_BY_APP).filter(screenTime.isShielded).map(getTokenName);
  const deliveredNotifications = notifications
    .getScheduled()
    .filter(({ deliverAt }) => deliverAt <= clock.now());

  return (
    <>
      {designs.map(design => (
        <PanelRow
          key={design.id}
          title={`Widget: ${design.name}`}
          actions={Object.fromEntries(
            design.entryIds.map(id => [
              entries.find(entry => entry.id === id)?.label,
              () => launcher.tapWidgetRow(id),
            ]),
          )}
        />
      ))}
      <PanelRow title="Last opened URL" status={launcher.getOpenedUrls().at(-1) ?? 'none'} />
      <PanelRow title="Shielded apps" status={shieldedNames.join(', ') || 'none'} />
      <PanelRow
        title="Notifications"
        actions={Object.fromEntries(
          deliveredNotifications.map(notification => [
            notification.title,
            () => notifications.press(notification),
          ]),
        )}
      />
    </>
  );
}
