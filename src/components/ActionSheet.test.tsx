import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange, press, renderApp } from '../../test/renderApp';

test('a double tap runs an action once', async () => {
  const services = await renderApp();
  await press('Designs');
  await press(/^Options/);
  const duplicateButton = screen.getByRole('button', { name: 'Duplicate' });

  await applyChange(() => {
    fireEvent.press(duplicateButton);
    fireEvent.press(duplicateButton);
  });

  expect(services.launcher.getLauncherFile().designs).toHaveLength(2);
});
