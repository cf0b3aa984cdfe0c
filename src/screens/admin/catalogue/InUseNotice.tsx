import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import type { RefusalReason } from '../../../../domain/refusal';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useLocale } from '../../../i18n/useLocale';

interface InUseNoticeProps<Values extends { active: boolean }, Output> {
  control: Control<Values, unknown, Output>;
  refusalReason: RefusalReason;
}

/** Offers deactivation as an edit of the form, so that one save includes the other edits. */
export default function InUseNotice<
  Values extends { active: boolean },
  Output,
>({ control, refusalReason }: InUseNoticeProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({
    control,
    name: 'active' as FieldPath<Values>,
  });
  const reasonText = t(`refusals.${refusalReason}`);
  const isDeactivationUnsaved = !field.value && fieldState.isDirty;
  const deactivateAction = {
    label: t('catalogue.deactivate'),
    onPress: () => field.onChange(false),
  };
  return (
    <InlineNotice
      text={
        isDeactivationUnsaved
          ? `${reasonText}\n${t('catalogue.unsavedDeactivation')}`
          : reasonText
      }
      actions={field.value ? [deactivateAction] : []}
    />
  );
}
