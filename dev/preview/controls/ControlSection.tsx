import type { PropsWithChildren, ReactElement } from 'react';

export function ControlSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section className="control-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
