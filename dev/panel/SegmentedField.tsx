import type { ReactElement } from 'react';

interface SegmentedFieldProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

export function SegmentedField<Value extends string>(
  props: SegmentedFieldProps<Value>,
): ReactElement {
  const { label, optionLabels, value, isDisabled, onChange } = props;
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {(Object.keys(optionLabels) as Value[]).map(option => (
          <label key={option}>
            <input
              type="radio"
              name={label}
              checked={option === value}
              disabled={isDisabled}
              onChange={() => onChange(option)}
            />
            {optionLabels[option]}
          </label>
        ))}
      </div>
    </div>
  );
}
