import { type ReactElement, useLayoutEffect, useRef } from 'react';

/** Equals the height of `.picker-wheel > *` in phone.css. */
const ROW_HEIGHT = 36;

interface PickerWheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PickerWheel(props: PickerWheelProps): ReactElement {
  const { label, options, selectedIndex, onSelect } = props;
  const wheelRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const wheel = wheelRef.current;
    // A wheel that is being scrolled shows the selection already.
    if (wheel && Math.round(wheel.scrollTop / ROW_HEIGHT) !== selectedIndex) {
      wheel.scrollTop = selectedIndex * ROW_HEIGHT;
    }
  }, [selectedIndex]);

  return (
    <div
      ref={wheelRef}
      className="picker-wheel"
      role="listbox"
      aria-label={label}
      tabIndex={0}
      onScroll={event => onSelect(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT))}
    >
      {options.map((option, index) => (
        <div
          key={option}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(index)}
        >
          {option}
        </div>
      ))}
    </div>
  );
}
