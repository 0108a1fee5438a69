import type { ReactElement, ReactNode } from "react";

import type { Services } from "@/services";

import type { PreviewAdapters } from "../previewAdapters";
import type { Simulator } from "../simulator";

export interface SectionProps {
  simulator: Simulator;
  adapters: PreviewAdapters;
  services: Services;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** Values by button label. */
  options: Readonly<Record<string, Value>>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <Row label={label}>
      {Object.entries(options).map(([optionLabel, option]) => (
        <button key={optionLabel} aria-pressed={option === value} onClick={() => onChange(option)}>
          {optionLabel}
        </button>
      ))}
    </Row>
  );
}
