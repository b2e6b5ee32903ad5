/**
 * `undetermined` means that the system has never prompted and its settings offer no switch yet,
 * which happens on iOS only. The app treats it as `denied`, except that it offers the prompt.
 */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** `unavailable` means that the device has no step provider. */
export type MotionPermissionStatus = PermissionStatus | 'unavailable';
