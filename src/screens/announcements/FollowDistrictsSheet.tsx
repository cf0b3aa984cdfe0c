import { useState, type ReactNode } from 'react';
import { MAX_FOLLOWED_DISTRICT_COUNT } from '../../../domain/announcements/announcementLimits';
import { selectDistricts } from '../../../domain/districts/district';
import AppButton from '../../components/AppButton';
import MultiPickerSheet from '../../components/dialogs/MultiPickerSheet';
import InlineNotice from '../../components/feedback/InlineNotice';
import { getNameOptions } from '../../components/getNameOptions';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useDistricts } from '../../hooks/useDistricts';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { setFollowedDistricts } from '../../services/serviceNoticeService';
import { useFollowTitle } from './useFollowTitle';

interface FollowDistrictsSheetProps {
  onClose(): void;
}

export default function FollowDistrictsSheet({
  onClose,
}: FollowDistrictsSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { districts } = useDistricts();
  const { followedDistrictIds } = useSignedInUser();
  const title = useFollowTitle();
  const showMessage = useFlashMessage();
  const [selectedIds, setSelectedIds] = useState(followedDistrictIds ?? []);
  const [errorText, setErrorText] = useState<string | null>(null);
  const districtIds = selectDistricts(districts, selectedIds).map(
    ({ id }) => id,
  );
  const isOverLimit = districtIds.length > MAX_FOLLOWED_DISTRICT_COUNT;

  const saveAction = useServerAction(async () => {
    setErrorText(null);
    await setFollowedDistricts(firebase, { districtIds });
    onClose();
    showMessage('success', t('common.saved'));
  }, setErrorText);

  const noticeText = isOverLimit
    ? t('refusals.too-many-followed-districts')
    : errorText;
  const footer = (
    <>
      {noticeText !== null && <InlineNotice tone="danger" text={noticeText} />}
      <AppButton
        label={t('common.save')}
        isDisabled={isOverLimit}
        isPending={saveAction.isPending}
        onPress={saveAction.execute}
      />
    </>
  );
  return (
    <MultiPickerSheet
      title={title}
      description={t('announcements.followMessage')}
      options={getNameOptions(districts, language)}
      values={districtIds}
      footer={footer}
      onChange={setSelectedIds}
      onClose={onClose}
    />
  );
}
