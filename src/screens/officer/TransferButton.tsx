import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import ModalButton from '../../components/dialogs/ModalButton';
import { useLocale } from '../../i18n/useLocale';
import TransferSheet from './TransferSheet';

interface TransferButtonProps {
  complaint: Complaint;
}

export default function TransferButton({
  complaint,
}: TransferButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    <ModalButton icon="swap-horizontal" label={t('officer.transfer')}>
      {closeModal => (
        <TransferSheet complaint={complaint} onClose={closeModal} />
      )}
    </ModalButton>
  );
}
