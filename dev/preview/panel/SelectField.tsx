import type { ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {/* A URL parameter can set a value that the panel does not offer. */}
        {!(value in options) && <option>{value}</option>}
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
