import { useState } from 'react';
import { useDependencies } from '../../platform/DependenciesContext';

type CapturePermission = 'camera' | 'microphone';

export interface CapturePermissions {
  /** Resolves to true when granted. A denial sets `deniedPermission`, which `PermissionDeniedDialog` explains. */
  requestCapturePermission(name: CapturePermission): Promise<boolean>;
  deniedPermission: CapturePermission | null;
  dismissDenial(): void;
}

export function useCapturePermissions(): CapturePermissions {
  const { permissions } = useDependencies();
  const [deniedPermission, setDeniedPermission] =
    useState<CapturePermission | null>(null);

  async function requestCapturePermission(
    name: CapturePermission,
  ): Promise<boolean> {
    const isGranted = await permissions.requestPermission(name);
    setDeniedPermission(isGranted ? null : name);
    return isGranted;
  }

  return {
    requestCapturePermission,
    deniedPermission,
    dismissDenial: () => setDeniedPermission(null),
  };
}
