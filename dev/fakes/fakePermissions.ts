import type { PermissionName, Permissions } from '../../src/platform/device';

export interface FakePermissions extends Permissions {
  requestedNames: PermissionName[];
  openSettingsCount: number;
  setDenied(name: PermissionName, isDenied: boolean): void;
}

/** A permission that is not denied is granted, or requested from `devicePermissions` if given. */
export function createFakePermissions(
  devicePermissions?: Permissions,
): FakePermissions {
  const denials: Partial<Record<PermissionName, boolean>> = {};
  const permissions: FakePermissions = {
    requestedNames: [],
    openSettingsCount: 0,
    setDenied(name, isDenied) {
      denials[name] = isDenied;
    },
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      if (denials[name]) {
        return false;
      }
      return devicePermissions?.requestPermission(name) ?? true;
    },
    async hasPermission(name) {
      return !denials[name] && (devicePermissions?.hasPermission(name) ?? true);
    },
    async openSystemSettings() {
      permissions.openSettingsCount += 1;
      await devicePermissions?.openSystemSettings();
    },
  };
  return permissions;
}
