import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { toastDismissed } from '../store/app/slice';
import { Toast } from './Toast';

/** Shows the message of the latest `toastRequested` action. */
export function StoreToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.app.toastMessage);
  return message === null ? null : <Toast message={message} onTimeout={() => dispatch(toastDismissed())} />;
}
