import { MAX_ENABLED_RULE_COUNT } from '../../constants/protection';
import type { Breach, DailyLimit } from '../../types/rules';
import type { MonitorEvent, ReachedThreshold } from '../../types/screenTime';
import { findRule } from './editRecords';

/** Three thresholds per limit, for two days. */
const RECENT_THRESHOLD_COUNT = MAX_ENABLED_RULE_COUNT * 3 * 2;

export function getRecentThresholds(events: MonitorEvent[]): ReachedThreshold[] {
  return events
    .filter(event => event.type === 'thresholdReached')
    .slice(-RECENT_THRESHOLD_COUNT)
    .map(event => event.threshold);
}

/** The thresholds at half and four fifths of a limit are not breaches. */
export function getBreaches(events: MonitorEvent[], limits: DailyLimit[]): Breach[] {
  return events
    .filter(event => event.type === 'thresholdReached')
    .filter(({ threshold, limitMinutes }) => threshold.thresholdMinutes >= limitMinutes)
    .map(({ threshold: { limitId, localDate }, limitMinutes, occurredAt }) => ({
      limitId,
      localDate,
      limitName: findRule(limits, limitId)?.name ?? null,
      limitMinutes,
      occurredAt,
      isDismissed: false,
    }));
}
