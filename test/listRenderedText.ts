import { screen } from '@testing-library/react-native';
import { applyChange } from './renderApp';

function listHostElements() {
  return screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
}

/** The text of the elements that render during `change`. A render gives an element a new props object. */
export async function listRenderedText(change: () => Promise<unknown>): Promise<string[]> {
  // The tab navigator renders once more when its transition timer ends.
  await applyChange(() => jest.advanceTimersByTime(100));
  const previousProps = new Set(listHostElements().map(element => element.props));
  await change();
  return listHostElements()
    .filter(element => !previousProps.has(element.props))
    .flatMap(element => element.children.filter(child => typeof child === 'string'));
}
