import { fireEvent, screen } from '@testing-library/react-native';
import type { Scenario } from '../../dev/Scenario';
import { onboarded } from '../../dev/scenarios/launcher';
import type { FakeServices } from '../fakes/createFakeServices';
import { applyChange, press, renderApp } from '../renderApp';

export async function renderRules(...scenarios: Scenario[]): Promise<FakeServices> {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Rules', 'tab');
  return services;
}

export async function addRule(kind: 'Time block' | 'Daily limit'): Promise<void> {
  await press('Add a rule');
  await press(kind);
}

export async function setBlockTime(edge: 'From' | 'Until', hour: number, minute = 0): Promise<void> {
  await press(new RegExp(`^${edge}`));
  fireEvent(screen.getByLabelText(edge === 'From' ? 'Start time' : 'End time'), 'change', hour * 60 + minute);
  await applyChange();
}

/** Presses twice before the first press can render. */
export function pressTwice(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  return applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function createAppTokens(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `app:${index}`);
}
