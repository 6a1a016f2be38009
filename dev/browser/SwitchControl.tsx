import type { ReactElement } from "react";
import { z } from "zod";

import { switchesSchema, type Switches } from "./switches";

interface SwitchControlProps {
  name: keyof Switches;
  value: string | number;
  onChange: (value: string | number) => void;
}

function SwitchInput({ name, value, onChange }: SwitchControlProps): ReactElement {
  const schema = switchesSchema.shape[name].unwrap();
  if (schema instanceof z.ZodEnum) {
    return (
      <select id={name} value={value} onChange={(event) => onChange(event.target.value)}>
        {schema.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    );
  }
  if ("minValue" in schema) {
    return (
      <input
        id={name}
        type="range"
        min={schema.minValue ?? undefined}
        max={schema.maxValue ?? undefined}
        step={schema.meta()?.step as number}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    );
  }
  return (
    <input id={name} type="date" value={value} onChange={(event) => onChange(event.target.value)} />
  );
}

export function SwitchControl(props: SwitchControlProps): ReactElement {
  const { name, value } = props;
  return (
    <>
      <label htmlFor={name}>{typeof value === "number" ? `${name} = ${value}` : name}</label>
      <SwitchInput {...props} />
    </>
  );
}
