export type CameraFault = 'refused' | 'missing';

export interface ScannerProps {
  /** Called for every frame in which a code is seen, so many times a second. */
  onCode(text: string): void;
  onFault(fault: CameraFault): void;
}
