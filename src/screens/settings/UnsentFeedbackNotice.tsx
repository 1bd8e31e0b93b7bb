import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUnsentFeedback } from '../../store/feedback/selectors';
import type { Feedback } from '../../types/feedback';
import { formatCount } from '../../utils/formatCount';

const EXCERPT_LENGTH = 30;
const MAX_EXCERPT_COUNT = 3;

function formatExcerpt({ message }: Feedback): string {
  const graphemes = [...splitGraphemes(message.replace(/\s+/g, ' '))];
  const excerpt = graphemes.slice(0, EXCERPT_LENGTH).join('').trim();
  return graphemes.length > EXCERPT_LENGTH ? `“${excerpt}…”` : `“${excerpt}”`;
}

/** Names the feedback that a data reset would delete before it was sent. */
export function UnsentFeedbackNotice(): ReactElement | null {
  const unsentItems = useAppSelector(selectUnsentFeedback, shallowEqual);
  if (unsentItems.length === 0) {
    return null;
  }
  const lines = unsentItems.slice(0, MAX_EXCERPT_COUNT).map(formatExcerpt);
  if (unsentItems.length > MAX_EXCERPT_COUNT) {
    lines.push(`and ${unsentItems.length - MAX_EXCERPT_COUNT} more`);
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`${formatCount(unsentItems.length, 'unsent message')} will be lost`}
      message={lines.join('\n')}
    />
  );
}
