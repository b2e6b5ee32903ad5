import { PermissionsAndroid, Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import pedometer from 'trundle-pedometer';
import type { Clock } from '../../services/Clock';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { StepSource } from '../../services/StepSource';
import { createAndroidStepSource } from './androidStepSource';
import { createCoreMotionProvider } from './coreMotionProvider';
import { createHealthConnectProvider } from './healthConnectProvider';
import { createProviderStepSource } from './providerStepSource';
import { createRecordingApiProvider } from './recordingApiProvider';

export function createStepSource(storage: KeyValueStorage, clock: Clock): StepSource {
  if (Platform.OS === 'android') {
    const providers = {
      healthConnect: createHealthConnectProvider(pedometer, healthConnect),
      recordingApi: createRecordingApiProvider(pedometer, PermissionsAndroid, Platform.Version),
    };
    return createAndroidStepSource(providers, storage, clock);
  }
  return createProviderStepSource(createCoreMotionProvider(pedometer, clock), clock);
}
