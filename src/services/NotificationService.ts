import type { AppRoute } from '../types/routes';
import type { Unsubscribe } from '../types/subscription';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  deliverAt: number;
  /** The screen that a tap opens. */
  route: AppRoute;
}

export interface NotificationService {
  /** Shows the system prompt the first time, and resolves with whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces a scheduled notification with the same `id`. `deliverAt` must be in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  subscribeToPresses(listener: (route: AppRoute) => void): Unsubscribe;
}
