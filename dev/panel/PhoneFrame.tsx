import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PreviewControls } from '../phone/previewControls';

const BEZEL_WIDTH = 11;
const PAGE_MARGINS = 40;

const SCREENS = {
  regular: { width: 390, height: 844, borderRadius: 58 },
  small: { width: 320, height: 568, borderRadius: 28 },
};

export type PhoneSize = keyof typeof SCREENS;

interface PhoneFrameProps {
  url: string;
  size: PhoneSize;
  onControlsChange(controls: PreviewControls | null): void;
}

/** Scales the phone down to fit the window. The app's viewport keeps its size. */
export function PhoneFrame({ url, size, onControlsChange }: PhoneFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const outerWidth = SCREENS[size].width + 2 * BEZEL_WIDTH;
  const outerHeight = SCREENS[size].height + 2 * BEZEL_WIDTH;
  const scale = Math.min(
    1,
    (windowSize.width - PAGE_MARGINS) / outerWidth,
    (windowSize.height - PAGE_MARGINS) / outerHeight,
  );

  useEffect(() => () => onControlsChange(null), [onControlsChange]);

  return (
    <div className="phone-frame" style={{ width: outerWidth * scale, height: outerHeight * scale }}>
      <iframe
        title="Phone"
        src={url}
        style={{ ...SCREENS[size], borderWidth: BEZEL_WIDTH, transform: `scale(${scale})` }}
        onLoad={event =>
          onControlsChange(event.currentTarget.contentWindow?.previewControls ?? null)
        }
      />
    </div>
  );
}
