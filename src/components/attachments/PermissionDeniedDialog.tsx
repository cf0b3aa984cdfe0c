import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import ConfirmationDialog from '../dialogs/ConfirmationDialog';
import type { CapturePermissions } from './useCapturePermissions';

interface PermissionDeniedDialogProps {
  capturePermissions: CapturePermissions;
}

export default function PermissionDeniedDialog({
  capturePermissions,
}: PermissionDeniedDialogProps): ReactNode {
  const { t } = useLocale();
  const { permissions } = useDependencies();
  const { deniedPermission, dismissDenial } = capturePermissions;
  const openSettingsAction = useAsyncAction(async () => {
    dismissDenial();
    await permissions.openSystemSettings();
  });
  return (
    deniedPermission && (
      <ConfirmationDialog
        title={t(`media.${deniedPermission}DeniedTitle`)}
        message={t(`media.${deniedPermission}DeniedMessage`)}
        confirmLabel={t('media.openSettings')}
        cancelLabel={t('common.notNow')}
        onConfirm={openSettingsAction.execute}
        onClose={dismissDenial}
      />
    )
  );
}
