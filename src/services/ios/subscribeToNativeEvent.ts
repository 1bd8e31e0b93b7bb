import type { Unsubscribe } from '../../types/subscription';

export interface NativeEventSource<EventName extends string> {
  addListener(eventName: EventName, listener: () => void): { remove(): void };
}

export function subscribeToNativeEvent<EventName extends string>(
  source: NativeEventSource<EventName>,
  eventName: EventName,
  listener: () => void,
): Unsubscribe {
  const subscription = source.addListener(eventName, listener);
  return () => subscription.remove();
}
