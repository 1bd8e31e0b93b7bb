import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadOffer, type OfferResult } from '../../store/plan/thunks';

type OfferState = OfferResult | { status: 'loading' };

/** Loads the store's products, and again on `reloadOffer` or when the connection changes. */
export function useOffer(): { offer: OfferState; reloadOffer(): void } {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(state => state.app.isConnected);
  const [offer, setOffer] = useState<OfferState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadOffer()).then(result => isCurrent && setOffer(result));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isConnected, attemptCount]);

  return {
    offer,
    reloadOffer() {
      setOffer({ status: 'loading' });
      setAttemptCount(count => count + 1);
    },
  };
}
