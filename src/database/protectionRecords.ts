import isEqual from 'fast-deep-equal';
import { RECENT_GRANT_COUNT } from '../constants/protection';
import { DEFAULT_RECORDS } from '../domain/rules/defaultRecords';
import type { ProtectionRecords } from '../types/protection';
import { findChangedItems } from '../utils/findChangedItems';
import { readAppValue, writeAppValue } from './appValuesRepository';
import { listRecentBorrowGrants, upsertBorrowGrant } from './borrowGrantsRepository';
import { readLatestFocusSession, upsertFocusSession } from './focusSessionsRepository';
import {
  deleteRuleRow,
  listDailyLimits,
  listTimeBlocks,
  upsertDailyLimit,
  upsertTimeBlock,
} from './rulesRepository';
import type { SqlExecutor } from './SqlDriver';

const APP_VALUE_KEYS = [
  'rulesSettings',
  'reachedThresholds',
  'focusSettings',
  'borrowSettings',
  'rememberedTokens',
] as const;

export async function readProtectionRecords(sql: SqlExecutor): Promise<ProtectionRecords> {
  const readValue = async <Key extends (typeof APP_VALUE_KEYS)[number]>(key: Key) =>
    (await readAppValue<ProtectionRecords[Key]>(sql, key)) ?? DEFAULT_RECORDS[key];
  return {
    rulesSettings: await readValue('rulesSettings'),
    timeBlocks: await listTimeBlocks(sql),
    dailyLimits: await listDailyLimits(sql),
    reachedThresholds: await readValue('reachedThresholds'),
    focusSettings: await readValue('focusSettings'),
    latestSession: await readLatestFocusSession(sql),
    borrowSettings: await readValue('borrowSettings'),
    rememberedTokens: await readValue('rememberedTokens'),
    recentGrants: await listRecentBorrowGrants(sql, RECENT_GRANT_COUNT),
  };
}

/** Writes what differs between `previous` and `next`. Sessions and grants that `next` omits stay as history. */
export async function writeProtectionRecords(
  sql: SqlExecutor,
  previous: ProtectionRecords,
  next: ProtectionRecords,
): Promise<void> {
  for (const key of APP_VALUE_KEYS) {
    if (!isEqual(previous[key], next[key])) {
      await writeAppValue(sql, key, next[key]);
    }
  }
  const ruleIds = [...next.timeBlocks, ...next.dailyLimits].map(rule => rule.id);
  for (const { id } of [...previous.timeBlocks, ...previous.dailyLimits]) {
    if (!ruleIds.includes(id)) {
      await deleteRuleRow(sql, id);
    }
  }
  for (const block of findChangedItems(previous.timeBlocks, next.timeBlocks)) {
    await upsertTimeBlock(sql, block);
  }
  for (const limit of findChangedItems(previous.dailyLimits, next.dailyLimits)) {
    await upsertDailyLimit(sql, limit);
  }
  for (const grant of findChangedItems(previous.recentGrants, next.recentGrants)) {
    await upsertBorrowGrant(sql, grant);
  }
  if (next.latestSession && !isEqual(previous.latestSession, next.latestSession)) {
    await upsertFocusSession(sql, next.latestSession);
  }
}
