import { useState, type ReactElement } from 'react';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SliderCard } from '../../../components/SliderCard';
import { LIMIT_MINUTES } from '../../../constants/protection';
import { formatMinutes, formatMinutesInWords } from '../../../utils/formatTime';

const PRESETS = [15, 30, 60, 120].map(value => ({ value, label: formatMinutes(value) }));

interface LimitMinutesFieldProps {
  minutes: number;
  onChange(minutes: number): void;
}

/** A drag renders only this field, and reaches `onChange` when it ends. */
export function LimitMinutesField({ minutes, onChange }: LimitMinutesFieldProps): ReactElement {
  const [displayedMinutes, setDisplayedMinutes] = useState(minutes);

  const handleCommit = (value: number) => {
    setDisplayedMinutes(value);
    onChange(value);
  };

  return (
    <Section
      title="Time allowed"
      footnote={`After ${formatMinutesInWords(displayedMinutes)} across these apps, they’re blocked until midnight. Time already spent today counts.`}
    >
      <SliderCard
        label="Minutes a day"
        unit="min a day"
        value={displayedMinutes}
        {...LIMIT_MINUTES}
        onChange={setDisplayedMinutes}
        onChangeEnd={handleCommit}
      />
      <SegmentedControl
        label="Common limits"
        segments={PRESETS}
        value={displayedMinutes}
        onChange={handleCommit}
      />
    </Section>
  );
}
