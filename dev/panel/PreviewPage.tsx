import type { ReactElement } from 'react';
import { AppCard } from './AppCard';
import { DeviceCard } from './DeviceCard';
import { DisplayCard } from './DisplayCard';
import { PhoneFrame } from './PhoneFrame';
import { useDisplaySettings } from './useDisplaySettings';
import { usePhone } from './usePhone';
import { usePhonePage } from './usePhonePage';
import { WalkCard } from './WalkCard';

export function PreviewPage(): ReactElement {
  const phonePage = usePhonePage();
  const phone = usePhone();
  const display = useDisplaySettings(phone.controls);

  return (
    <main>
      <PhoneFrame
        key={phonePage.loadCount}
        url={phonePage.url}
        size={display.phoneSize}
        onControlsChange={phone.setControls}
      />
      <div className="control-panel">
        <header>
          <img src="/mascot.svg" alt="" />
          <div>
            <h1>Trundle preview</h1>
            <p>
              The real app on a pretend phone. Tap Start, walk a little, then move to the next day.
            </p>
          </div>
        </header>
        <WalkCard phone={phone} />
        <DeviceCard phone={phone} />
        <AppCard phone={phone} phonePage={phonePage} />
        <DisplayCard display={display} />
      </div>
    </main>
  );
}
