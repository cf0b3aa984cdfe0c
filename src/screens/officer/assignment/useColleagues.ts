import { useCallback } from 'react';
import type { Colleague } from '../../../../domain/assignments/colleague';
import {
  useRemoteValue,
  type RemoteValue,
} from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createColleaguesSource } from '../../../services/assignmentService';

interface ColleagueDirectory {
  /** The department's officers who are not suspended, including the viewer. */
  colleagues: RemoteValue<Colleague[]>;
  /** Returns a general label for an officer who is not in `colleagues`, and while they load. */
  getColleagueName(userId: string): string;
}

/** Sends one request for each mount, so call it in a screen, not in a row. */
export function useColleagues(departmentId: string): ColleagueDirectory {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const colleagues = useRemoteValue(
    createColleaguesSource(firebase, departmentId),
  );
  const { value } = colleagues;
  const getColleagueName = useCallback(
    (userId: string) =>
      value?.find(({ id }) => id === userId)?.displayName ||
      t('assignment.unnamedOfficer'),
    [value, t],
  );
  return { colleagues, getColleagueName };
}
