import { createContext, useContext, type ReactNode } from 'react';
import type { Colleague } from '../../../../domain/assignments/colleague';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createColleaguesSource } from '../../../services/assignmentService';

const ColleaguesContext = createContext<Colleague[] | undefined>(undefined);

/** Returns the officers who have a name. Empty while they load, and without a department. */
export function useNamedColleagues(): Colleague[] {
  const colleagues = useContext(ColleaguesContext) ?? [];
  return colleagues.filter(({ displayName }) => displayName !== '');
}

export function useColleagueName(userId: string | null): string | undefined {
  return useNamedColleagues().find(({ id }) => id === userId)?.displayName;
}

interface ColleaguesProviderProps {
  departmentId: string | null;
  children: ReactNode;
}

/** Loads the department's officers once for all of its rows. */
export default function ColleaguesProvider({
  departmentId,
  children,
}: ColleaguesProviderProps): ReactNode {
  const { firebase } = useDependencies();
  const { value } = useRemoteValue(
    departmentId === null
      ? null
      : createColleaguesSource(firebase, departmentId),
  );
  return <ColleaguesContext value={value}>{children}</ColleaguesContext>;
}
