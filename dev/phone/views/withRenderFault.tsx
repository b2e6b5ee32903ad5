import type { ComponentType, ReactElement } from 'react';
import type { Device } from '../device';

export class ScriptedRenderError extends Error {}

/** Returns a component that throws while the device's fault is `renderError`. */
export function withRenderFault(View: ComponentType, { deviceStore }: Device): ComponentType {
  return function FaultyView(): ReactElement {
    if (deviceStore.getState().fault === 'renderError') {
      throw new ScriptedRenderError('scripted render failed');
    }
    return <View />;
  };
}
