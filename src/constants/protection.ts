import type { BlockSelection, Selection } from '../types/screenTime';
import { MINUTE_MS } from './time';

export const RULE_NAME_MAX_LENGTH = 30;
export const FOCUS_LABEL_MAX_LENGTH = 40;

export const LIMIT_MINUTES = { min: 1, max: 720 };
export const FOCUS_MINUTES = { min: 5, max: 180 };
export const BORROW_MINUTES = { min: 1, max: 15 };
/** One minute more than the longest grant. ComputeShieldSet.swift has the same value. */
export const BORROW_WINDOW_MS = (BORROW_MINUTES.max + 1) * MINUTE_MS;
export const BORROW_DAILY_COUNT = { min: 0, max: 10 };
export const BORROW_COOLDOWN_MINUTES = { min: 0, max: 120 };
/** Two full days, so that today's grants are all in memory after a change of time zone. */
export const RECENT_GRANT_COUNT = 2 * BORROW_DAILY_COUNT.max;

/** 0 turns the change delay off. */
export const UNLOCK_DELAY_OPTIONS = [0, 5, 60, 1440] as const;
export const UNLOCK_DURATION_MINUTES = 15;

// Limits of DeviceActivity and ManagedSettings.
export const MIN_BLOCK_MINUTES = 15;
export const MAX_ACTIVITY_COUNT = 20;
/** The other six activities are reserved for the day, Focus, Borrow and the end of enforcement. */
export const MAX_BLOCK_WINDOW_COUNT = 14;
export const MAX_TOKEN_COUNT = 50;
/** One exception is reserved for the borrowed app. */
export const MAX_ALWAYS_AVAILABLE_COUNT = MAX_TOKEN_COUNT - 1;
/** Per kind of rule. It bounds `policy.json`, which the monitor decodes within 6 MB of memory. */
export const MAX_ENABLED_RULE_COUNT = 20;

export const EMPTY_SELECTION: Selection = { applicationTokens: [], categoryTokens: [] };
export const EMPTY_BLOCK_SELECTION: BlockSelection = { ...EMPTY_SELECTION, blocksEverythingElse: false };
