import type { ReactNode } from 'react';
import * as z from 'zod';
import { coordinatesSchema } from '../../../../domain/geography/coordinates';
import AppText from '../../../components/AppText';
import PinDistrict from '../../../components/districts/PinDistrict';
import FormSheet from '../../../components/form/FormSheet';
import LocationField from '../../../components/map/LocationField';
import { useEditForm } from '../../../hooks/useEditForm';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { updateComplaintDetails } from '../../../services/fieldWorkService';
import type { StaffSheetProps } from './staffAction';

const pinFormSchema = z.object({ pin: coordinatesSchema });

export default function PinSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { settings } = useGovernorate();
  const showMessage = useFlashMessage();
  const { form, precondition, conflict } = useEditForm(
    pinFormSchema,
    complaint,
    version => ({ pin: { lat: version?.lat, lng: version?.lng } }),
  );

  async function savePin({
    pin,
  }: z.output<typeof pinFormSchema>): Promise<void> {
    await updateComplaintDetails(firebase, {
      ...pin,
      ...precondition,
      complaintId: complaint.id,
    });
    // The screen's own map is usually scrolled out of view.
    showMessage('success', t('common.saved'));
  }

  return (
    <FormSheet
      title={t('fieldWork.correctPin')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={savePin}
      unavailableText={unavailableText}
      onClose={onClose}
    >
      {settings && (
        <LocationField control={form.control} name="pin" settings={settings} />
      )}
      <PinDistrict pin={form.watch('pin')} />
      <AppText variant="secondary">{t('fieldWork.correctPinHint')}</AppText>
    </FormSheet>
  );
}
