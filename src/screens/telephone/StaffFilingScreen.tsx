import type { ReactNode } from 'react';
import { STAFF_COMPLAINT_QUOTA } from '../../../domain/quotas';
import type { CallerDetails } from '../../../domain/telephone/callerDetails';
import AppText from '../../components/AppText';
import InlineNotice from '../../components/feedback/InlineNotice';
import RestrictedScreen from '../../components/layout/RestrictedScreen';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/ListRow';
import SectionHeading from '../../components/SectionHeading';
import CallerForm from '../../components/telephone/CallerForm';
import { useStaffDrafts } from '../../hooks/useOwnDrafts';
import {
  useQuotaText,
  useSuspensionText,
} from '../../hooks/useRestrictionText';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useStores } from '../../stores/StoresContext';
import DraftCard from '../complaints/DraftCard';

/** Precedes the wizard when a staff member files, and lists their drafts. */
export default function StaffFilingScreen({
  navigation,
}: AppScreenProps<'StaffFiling'>): ReactNode {
  const { t } = useLocale();
  const { draftStore } = useStores();
  const user = useSignedInUser();
  const drafts = useStaffDrafts();
  const suspensionText = useSuspensionText();
  const quotaText = useQuotaText(STAFF_COMPLAINT_QUOTA);

  function openWizard(caller: CallerDetails | null): void {
    const draft = draftStore
      .getState()
      .createDraft(user.id, { channel: 'staff', caller });
    navigation.replace('ComplaintWizard', { draftId: draft.id });
  }

  if (suspensionText !== null) {
    return (
      <RestrictedScreen
        title={t('telephone.title')}
        restrictionText={suspensionText}
      />
    );
  }
  return (
    <ScreenLayout title={t('telephone.title')}>
      <ScrollContent>
        {quotaText !== null && <InlineNotice tone="primary" text={quotaText} />}
        {drafts.length > 0 && (
          <>
            <SectionHeading title={t('telephone.drafts')} />
            {drafts.map(draft => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
            <SectionHeading title={t('complaints.newComplaint')} />
          </>
        )}
        <AppText>{t('telephone.explanation')}</AppText>
        <CallerForm onConfirm={openWizard} />
        <ListRow
          icon="walk-outline"
          tone="neutral"
          title={t('telephone.withoutNumber')}
          subtitle={t('telephone.withoutNumberHint')}
          onPress={() => openWizard(null)}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
