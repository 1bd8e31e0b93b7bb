import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { SECOND_MS } from '../../constants/time';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { requestReviewIfDue } from '../../store/insights/requestReviewIfDue';

const IDLE_DELAY_MS = 3 * SECOND_MS;

/**
 * Asks for a review, if one is due, once the screen has been in view for `IDLE_DELAY_MS`. Leaving the screen
 * or the app cancels that, and so does the returned function, which the screen calls on any touch.
 */
export function useReviewPrompt(isEnabled: boolean): () => void {
  const dispatch = useAppDispatch();
  const { appActivity } = useServices();
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelPrompt = useCallback(() => clearTimeout(timeout.current), []);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      timeout.current = setTimeout(() => dispatch(requestReviewIfDue()), IDLE_DELAY_MS);
      const unsubscribe = appActivity.subscribe(cancelPrompt);
      return () => {
        cancelPrompt();
        unsubscribe();
      };
    }, [appActivity, cancelPrompt, dispatch, isEnabled]),
  );

  return cancelPrompt;
}
