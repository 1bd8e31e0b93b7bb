import { fireEvent, render, screen } from '@testing-library/react-native';
import { ValueSlider } from './ValueSlider';

function performAction(value, actionName) {
  const onChange = jest.fn();
  render(
    <ValueSlider label="Length" unit="min" value={value} min={5} max={180} step={5} onChange={onChange} />,
  );
  fireEvent(screen.getByLabelText('Length'), 'accessibilityAction', { nativeEvent: { actionName } });
  return onChange;
}

test('a VoiceOver swipe moves the value by one step', () => {
  expect(performAction(25, 'increment')).toHaveBeenCalledWith(30);
});

test('a VoiceOver swipe stops at the minimum', () => {
  expect(performAction(5, 'decrement')).not.toHaveBeenCalled();
});
