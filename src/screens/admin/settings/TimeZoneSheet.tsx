import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../../domain/language';
import type { TimeZoneOption } from '../../../../domain/settings/contracts';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import PickerSheet from '../../../components/dialogs/PickerSheet';
import RemoteContent from '../../../components/feedback/RemoteContent';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createTimeZonesSource } from '../../../services/settingsService';
import { getServerTime } from '../../../utils/serverClock';

const MAX_VISIBLE_ZONE_COUNT = 30;

interface TimeZoneSheetProps {
  timeZone: string;
  onChange(timeZone: string): void;
  onClose(): void;
}

/** The selected zone comes first, then those with the phone's offset. */
function sortByRelevance(
  zones: TimeZoneOption[],
  selectedId: string,
): TimeZoneOption[] {
  const deviceOffset = format(getServerTime(), 'OOOO');
  return [
    ...new Set([
      ...zones.filter(({ id }) => id === selectedId),
      ...zones.filter(({ offset }) => offset === deviceOffset),
      ...zones,
    ]),
  ];
}

export default function TimeZoneSheet({
  timeZone,
  onChange,
  onClose,
}: TimeZoneSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const remoteZones = useRemoteValue(createTimeZonesSource(firebase));
  const title = t('settings.timeZone');
  if (!remoteZones.value) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <RemoteContent remoteValue={remoteZones}>{() => null}</RemoteContent>
      </BottomSheet>
    );
  }
  return (
    <PickerSheet
      title={title}
      options={sortByRelevance(remoteZones.value.timeZones, timeZone).map(
        zone => ({
          value: zone.id,
          label: zone.id.replace(/_/g, ' ').replace(/\//g, ' / '),
          description: `${getLocalisedName(zone, language)} · ${isolateLeftToRight(zone.offset)}`,
        }),
      )}
      maxVisibleCount={MAX_VISIBLE_ZONE_COUNT}
      value={timeZone}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
