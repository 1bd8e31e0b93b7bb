import { screen, within } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { applyChange } from '../renderApp';
import { findWidgetEntry, getWidgetLabels } from './widgetContent';

/** The labels that the scenario `onboarded` leaves. */
export const INITIAL_LABELS = ['Phone', 'Messages', 'Maps', 'Music', 'Notes'];

export function getPreviewLabels(): string[] {
  return within(screen.getByTestId('widget-preview'))
    .getAllByText(/./)
    .map(text => text.props.children);
}

export function readWidgetLabels(services: FakeServices) {
  return getWidgetLabels(services.launcher.getLauncherFile());
}

export function readWidgetAction(services: FakeServices, label: string) {
  return findWidgetEntry(services.launcher.getLauncherFile(), label).action;
}

export function readWidgetDesign(services: FakeServices, name: string) {
  return services.launcher.getLauncherFile()?.designs.find(design => design.name === name);
}

export function tapWidgetRow(services: FakeServices, label: string): Promise<void> {
  const { id } = findWidgetEntry(services.launcher.getLauncherFile(), label);
  return applyChange(() => services.launcher.tapWidgetRow(id));
}
