import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Feedback } from '../../types/feedback';
import { formatCount } from '../../utils/formatCount';

const EXCERPT_LENGTH = 32;
const MAX_EXCERPT_COUNT = 3;
const CONSEQUENCES =
  'This erases your launcher, designs, rules and history, ends all blocking, and signs you out of websites here. It can’t be undone. Your plan isn’t affected.';

function formatExcerpt({ message }: Feedback): string {
  const graphemes = [...splitGraphemes(message.replace(/\s+/g, ' '))];
  const excerpt = graphemes.slice(0, EXCERPT_LENGTH).join('').trim();
  return graphemes.length > EXCERPT_LENGTH ? `“${excerpt}…”` : `“${excerpt}”`;
}

export function describeReset(unsentFeedback: Feedback[]): string {
  if (unsentFeedback.length === 0) {
    return CONSEQUENCES;
  }
  const omittedCount = unsentFeedback.length - MAX_EXCERPT_COUNT;
  return [
    `${CONSEQUENCES}\n`,
    `You’ll also lose ${formatCount(unsentFeedback.length, 'unsent feedback message')}:`,
    ...unsentFeedback.slice(0, MAX_EXCERPT_COUNT).map(formatExcerpt),
    ...(omittedCount > 0 ? [`and ${omittedCount} more`] : []),
  ].join('\n');
}
