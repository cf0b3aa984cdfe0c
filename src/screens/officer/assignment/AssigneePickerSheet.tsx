import type { ReactNode } from 'react';
import type { Colleague } from '../../../../domain/assignments/colleague';
import { isolateUserText } from '../../../../domain/text/bidi';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import PickerSheet from '../../../components/dialogs/PickerSheet';
import RemoteContent from '../../../components/feedback/RemoteContent';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useColleagues } from './useColleagues';

interface AssigneePickerSheetProps {
  /** Defaults to `assignment.assignTo`. */
  title?: string;
  departmentId: string;
  /** The checked row. Omit it for a selection of several complaints. */
  assigneeId?: string | null;
  /** The complaint's owner, who cannot be its assignee. */
  ownerId?: string | null;
  /** Called after `onClose`. Null removes the assignee. */
  onSelect(assigneeId: string | null): void;
  onClose(): void;
}

export default function AssigneePickerSheet({
  title: customTitle,
  departmentId,
  assigneeId,
  ownerId,
  onSelect,
  onClose,
}: AssigneePickerSheetProps): ReactNode {
  const { t } = useLocale();
  const user = useSignedInUser();
  const { colleagues } = useColleagues(departmentId);
  const title = customTitle ?? t('assignment.assignTo');

  /** An officer without a name has never signed in. */
  function isSelectable({ id, displayName }: Colleague): boolean {
    return id !== user.id && id !== ownerId && displayName !== '';
  }

  if (colleagues.value === undefined) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <RemoteContent remoteValue={colleagues}>{() => null}</RemoteContent>
      </BottomSheet>
    );
  }
  const selfOption = {
    value: user.id,
    label: t('assignment.self', { name: isolateUserText(user.displayName) }),
  };
  return (
    <PickerSheet<string | null | undefined>
      title={title}
      options={[
        ...(user.role === 'officer' ? [selfOption] : []),
        ...colleagues.value
          .filter(isSelectable)
          .map(({ id, displayName }) => ({ value: id, label: displayName })),
        { value: null, label: t('assignment.nobody') },
      ]}
      value={assigneeId}
      onChange={selectedId => onSelect(selectedId ?? null)}
      onClose={onClose}
    />
  );
}
