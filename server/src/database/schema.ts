import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Delivery sets `deliveredAt` and erases `message`, `logs` and `userAgent`. */
export const feedback = pgTable(
  'feedback',
  {
    id: uuid('id').primaryKey(),
    message: text('message'),
    logs: text('logs'),
    userAgent: text('user_agent'),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull().defaultNow(),
    attemptCount: integer('attempt_count').notNull().default(0),
    nextAttemptAt: timestamp('next_attempt_at', { withTimezone: true }).notNull().defaultNow(),
    deliveredAt: timestamp('delivered_at', { withTimezone: true }),
  },
  table => [
    index('feedback_pending_index').on(table.nextAttemptAt).where(isNull(table.deliveredAt)),
    index('feedback_delivered_index').on(table.deliveredAt).where(isNotNull(table.deliveredAt)),
  ],
);

export type FeedbackRow = typeof feedback.$inferSelect;
