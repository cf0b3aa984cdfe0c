import { useState, type ReactNode } from 'react';
import type { IssuedApiKey } from '../../../../domain/apiKeys/contracts';
import AppButton from '../../../components/AppButton';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import InlineNotice from '../../../components/feedback/InlineNotice';
import LabelledValue from '../../../components/LabelledValue';
import { useTrackUnsavedForm } from '../../../hooks/useTrackUnsavedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import CopyableValue from './CopyableValue';

export interface NamedApiKey extends IssuedApiKey {
  name: string;
}

interface IssuedApiKeySheetProps {
  issuedKey: NamedApiKey;
  onClose(): void;
}

export default function IssuedApiKeySheet({
  issuedKey: { name, apiKey, endpointUrl },
  onClose,
}: IssuedApiKeySheetProps): ReactNode {
  const { t } = useLocale();
  const { clipboard } = useDependencies();
  const [copiedValues, setCopiedValues] = useState<string[]>([]);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const hasCopiedKey = copiedValues.includes(apiKey);
  const [clipboardValue] = copiedValues;
  const requestClose = hasCopiedKey ? onClose : () => setIsConfirmingExit(true);
  useTrackUnsavedForm(!hasCopiedKey);

  function copyValue(value: string): void {
    clipboard.copyText(value);
    setCopiedValues([value, ...copiedValues]);
  }

  const footer =
    isConfirmingExit && !hasCopiedKey ? (
      <InlineNotice
        tone="danger"
        text={t('apiKeys.uncopiedWarning')}
        actions={[
          { label: t('apiKeys.closeWithoutCopying'), onPress: onClose },
        ]}
      />
    ) : (
      <AppButton label={t('apiKeys.done')} onPress={requestClose} />
    );
  return (
    <BottomSheet
      title={t('apiKeys.createdTitle')}
      footer={footer}
      onClose={requestClose}
    >
      <InlineNotice
        tone="primary"
        icon="key-outline"
        text={t('apiKeys.createdMessage')}
      />
      <LabelledValue label={t('apiKeys.name')} value={name} />
      <CopyableValue
        label={t('apiKeys.key')}
        value={apiKey}
        copyLabel={t('apiKeys.copyKey')}
        copiedLabel={t('apiKeys.keyCopied')}
        isCopied={clipboardValue === apiKey}
        onCopy={copyValue}
      />
      <CopyableValue
        label={t('apiKeys.endpointUrl')}
        value={endpointUrl}
        copyLabel={t('apiKeys.copyUrl')}
        copiedLabel={t('apiKeys.urlCopied')}
        isCopied={clipboardValue === endpointUrl}
        onCopy={copyValue}
      />
    </BottomSheet>
  );
}
