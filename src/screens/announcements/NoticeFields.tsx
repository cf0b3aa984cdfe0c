import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { selectDistricts } from '../../../domain/districts/district';
import DistrictsField from '../../components/districts/DistrictsField';
import InlineNotice from '../../components/feedback/InlineNotice';
import DateField from '../../components/form/DateField';
import SwitchField from '../../components/form/SwitchField';
import TimeField from '../../components/form/TimeField';
import TwoColumnGrid from '../../components/TwoColumnGrid';
import { useDistricts } from '../../hooks/useDistricts';
import { useLocale } from '../../i18n/useLocale';
import type {
  AnnouncementFormValues,
  AnnouncementSubmission,
} from './announcementFormSchema';
import FollowerCount from './FollowerCount';

interface NoticeFieldsProps {
  control: Control<AnnouncementFormValues, unknown, AnnouncementSubmission>;
  isPublished: boolean;
}

/** The composer's fields for a service notice. Renders nothing for news. */
export default function NoticeFields({
  control,
  isPublished,
}: NoticeFieldsProps): ReactNode {
  const { t } = useLocale();
  const { districts, districtTerm } = useDistricts();
  const [type, hasPeriod, shouldNotifyAgain] = useWatch({
    control,
    name: ['type', 'hasPeriod', 'shouldNotifyAgain'],
  });
  const { value: districtIds, onChange: setDistrictIds } = useController({
    control,
    name: 'districtIds',
  }).field;
  if (type !== 'service') {
    return null;
  }
  const areDistrictsDeleted =
    districtIds.length > 0 &&
    selectDistricts(districts, districtIds).length === 0;
  return (
    <>
      <DistrictsField
        control={control}
        name="districtIds"
        label={districtTerm}
        emptyText={
          areDistrictsDeleted ? t('announcements.deletedDistricts') : undefined
        }
      />
      {areDistrictsDeleted && (
        <InlineNotice
          tone="primary"
          text={t('announcements.deletedDistrictsMessage')}
          actions={[
            {
              label: t('announcements.applyToGovernorate'),
              onPress: () => setDistrictIds([]),
            },
          ]}
        />
      )}
      {districts.length > 0 && (
        <>
          {isPublished && (
            <SwitchField
              control={control}
              name="shouldNotifyAgain"
              label={t('announcements.notifyAgain')}
            />
          )}
          {(!isPublished || shouldNotifyAgain) && (
            <FollowerCount districtIds={districtIds} />
          )}
        </>
      )}
      <SwitchField
        control={control}
        name="hasPeriod"
        label={t('announcements.hasPeriod')}
        hint={t(
          hasPeriod ? 'announcements.pinnedHint' : 'announcements.unpinnedHint',
        )}
      />
      {hasPeriod && (
        <TwoColumnGrid>
          <DateField
            control={control}
            name="startDate"
            label={t('announcements.startDate')}
          />
          <TimeField
            control={control}
            name="startTime"
            label={t('announcements.startTime')}
          />
          <DateField
            control={control}
            name="endDate"
            label={t('announcements.endDate')}
          />
          <TimeField
            control={control}
            name="endTime"
            label={t('announcements.endTime')}
          />
        </TwoColumnGrid>
      )}
    </>
  );
}
