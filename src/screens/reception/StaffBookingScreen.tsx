import { useState, type ReactNode } from 'react';
import { STAFF_BOOKING_QUOTA } from '../../../domain/quotas';
import AppText from '../../components/AppText';
import RestrictedScreen from '../../components/layout/RestrictedScreen';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/ListRow';
import CallerForm from '../../components/telephone/CallerForm';
import { useRestrictionText } from '../../hooks/useRestrictionText';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import StaffSlotStep from './StaffSlotStep';
import type { Visitor } from './useStaffBooking';
import VisitorNameSheet from './VisitorNameSheet';

export default function StaffBookingScreen({
  route,
}: AppScreenProps<'StaffBooking'>): ReactNode {
  const { t } = useLocale();
  const restrictionText = useRestrictionText(STAFF_BOOKING_QUOTA);
  const [visitor, setVisitor] = useState<Visitor>({
    displayName: '',
    phone: null,
  });
  const [step, setStep] = useState<'visitor' | 'slot'>('visitor');
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  function confirmVisitor(newVisitor: Visitor): void {
    setVisitor(newVisitor);
    setStep('slot');
  }

  // Precedes the restriction, because this screen's own booking can exhaust the quota.
  if (step === 'slot') {
    return (
      <StaffSlotStep
        departmentId={route.params.departmentId}
        visitor={visitor}
        onEditVisitor={() => setStep('visitor')}
      />
    );
  }
  if (restrictionText !== null) {
    return (
      <RestrictedScreen
        title={t('reception.book')}
        restrictionText={restrictionText}
      />
    );
  }
  return (
    <ScreenLayout title={t('reception.book')}>
      <ScrollContent>
        <AppText>{t('reception.explanation')}</AppText>
        <CallerForm
          initialCaller={{ ...visitor, phone: visitor.phone ?? '' }}
          onConfirm={confirmVisitor}
        />
        <ListRow
          icon="walk-outline"
          tone="neutral"
          title={t('reception.withoutNumber')}
          subtitle={t('reception.withoutNumberHint')}
          onPress={() => setIsNameSheetOpen(true)}
        />
      </ScrollContent>
      {isNameSheetOpen && (
        <VisitorNameSheet
          initialName={visitor.displayName}
          onConfirm={displayName =>
            confirmVisitor({ displayName, phone: null })
          }
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
