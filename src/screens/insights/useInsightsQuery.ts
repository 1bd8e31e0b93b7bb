import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { Query } from '../../store/insights/queries';
import { getErrorCode } from '../../utils/getErrorCode';

interface QueryState<Result> {
  /** Undefined until the first result. While a later query runs, the previous result stays. */
  data: Result | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Reads history from SQLite, and again whenever `argument` or the history changes. Null reads nothing. */
export function useInsightsQuery<Argument extends string | number, Result>(
  query: Query<Argument, Result>,
  argument: Argument | null,
): QueryState<Result> {
  const dispatch = useAppDispatch();
  const { eventLog } = useServices();
  const revision = useAppSelector(state => state.insights.revision);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: Result; hasFailed: boolean }>({ hasFailed: false });

  // Transactions run in order, so an older result never arrives after a newer one.
  useEffect(() => {
    if (argument === null) {
      return;
    }
    dispatch(query(argument)).then(
      data => setOutcome({ data, hasFailed: false }),
      error => {
        eventLog.write('insightsQueryFailed', getErrorCode(error));
        setOutcome(previous => ({ ...previous, hasFailed: true }));
      },
    );
  }, [dispatch, eventLog, query, argument, revision, retryCount]);

  return { data: outcome.data, hasFailed: outcome.hasFailed, retry: () => setRetryCount(retryCount + 1) };
}
