import type { SensorState } from '../domain/manualEntry';
import { useSettingsStore, useStepStore } from './StoresContext';

export function useSensorState(): SensorState {
  const stepSource = useSettingsStore(state => state.settings.stepSource);
  const coverageStartDate = useStepStore(state => state.coverageStartDate);
  return { stepSource, coverageStartDate };
}
