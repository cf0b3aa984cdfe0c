import { createContext, type ReactNode } from 'react';
import { COMPLAINT_SUPPORT_QUOTA } from '../../../domain/quotas';
import { useQuotaText } from '../../hooks/useRestrictionText';

/** Describes the exhausted quota. Null while the user can add support. */
export const ComplaintSupportQuotaContext = createContext<string | null>(null);

interface ComplaintSupportQuotaProviderProps {
  children: ReactNode;
}

/** Holds one usage listener for every `ComplaintSupportToggle` in `children`. */
export default function ComplaintSupportQuotaProvider({
  children,
}: ComplaintSupportQuotaProviderProps): ReactNode {
  const quotaText = useQuotaText(COMPLAINT_SUPPORT_QUOTA);
  return (
    <ComplaintSupportQuotaContext value={quotaText}>
      {children}
    </ComplaintSupportQuotaContext>
  );
}
