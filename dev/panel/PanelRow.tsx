import type { ReactElement } from 'react';

interface PanelRowProps {
  title: string;
  status?: string;
  /** One button for each key. */
  actions?: Record<string, () => unknown>;
}

export function PanelRow({ title, status, actions = {} }: PanelRowProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div>
        {status && <output>{status}</output>}
        {Object.entries(actions).map(([label, handleClick]) => (
          <button key={label} onClick={() => handleClick()}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
