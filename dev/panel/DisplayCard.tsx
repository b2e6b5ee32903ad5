import type { ReactElement } from 'react';
import { SegmentedField } from './SegmentedField';
import type { DisplaySettings } from './useDisplaySettings';

export function DisplayCard({ display }: { display: DisplaySettings }): ReactElement {
  return (
    <section className="card" aria-label="Display">
      <div className="columns">
        <SegmentedField
          label="Theme"
          optionLabels={{ light: 'Light', dark: 'Dark' }}
          value={display.theme}
          onChange={display.setTheme}
        />
        <SegmentedField
          label="Phone size"
          optionLabels={{ regular: '390 × 844', small: '320 × 568' }}
          value={display.phoneSize}
          onChange={display.setPhoneSize}
        />
        <SegmentedField<string>
          label="Text size"
          optionLabels={{ 100: '100%', 150: '150%', 200: '200%' }}
          value={`${display.fontScale * 100}`}
          onChange={percent => display.setFontScale(Number(percent) / 100)}
        />
      </div>
    </section>
  );
}
