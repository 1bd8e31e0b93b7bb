import { findWidgetEntry } from '../launcher/widgetContent';
import type { PreviewPage } from './fixtures';

export async function tapWidgetRow(app: PreviewPage, label: string) {
  const { id } = findWidgetEntry(await app.useServices(({ launcher }) => launcher.getLauncherFile()), label);
  await app.useServices(({ launcher }, entryId: string) => launcher.tapWidgetRow(entryId), id);
}
