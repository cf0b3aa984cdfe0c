import { announcementTypeSchema } from '../../../../domain/announcements/announcement';
import type {
  AuditEntry,
  AuditValue,
  FieldChange,
} from '../../../../domain/audit/auditEntry';
import { departmentSchema } from '../../../../domain/catalogue/catalogue';
import { complaintStatusSchema } from '../../../../domain/complaints/complaintStatus';
import { LIST_SEPARATORS } from '../../../../domain/language';
import { localDateSchema } from '../../../../domain/localDate';
import { isolateUserText } from '../../../../domain/text/bidi';
import { roleSchema } from '../../../../domain/users/user';
import { useDistricts } from '../../../hooks/useDistricts';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { auditFields } from '../../../i18n/en/auditFields';
import { formatCalendarDate, formatWeekday } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { formatPeriod } from '../schedule/formatPeriod';

type LabelledField = keyof typeof auditFields;

/** The value of any other field is never shown, because it can be an id. */
function isLabelledField(field: string): field is LabelledField {
  return field in auditFields;
}

/** Returns a line for each changed field or period, or else for each detail except the reason. */
export function useAuditDetails({
  changes,
  periodChanges,
  details,
  createdAt,
}: AuditEntry): string[] {
  const { t, language } = useLocale();
  const { getDepartmentNameAt } = useCatalogueNames();
  const { formatDistrictNames } = useDistricts();

  function formatElement(field: LabelledField, value: string | number): string {
    const text = String(value);
    switch (field) {
      case 'departmentId':
        return getDepartmentNameAt(text, createdAt);
      case 'districtIds':
        return (
          formatDistrictNames(text.split(',')) || t('audit.formerDistrict')
        );
      case 'weekdays':
      case 'workingDays':
        return text
          .split(',')
          .map(index => formatWeekday(Number(index), language))
          .join(LIST_SEPARATORS[language]);
      case 'toStatus':
        return t(`complaints.status.${complaintStatusSchema.parse(text)}`);
      case 'role':
        return t(`staff.role.${roleSchema.catch('citizen').parse(text)}`);
      case 'icon':
        return t(`catalogue.icons.${departmentSchema.shape.icon.parse(text)}`);
      case 'type':
        return t(
          `announcements.type.${announcementTypeSchema.catch('news').parse(text)}`,
        );
      default:
        return localDateSchema.safeParse(text).success
          ? formatCalendarDate(text, 'date', language)
          : text;
    }
  }

  function formatValue(field: LabelledField, value: AuditValue): string {
    if (typeof value === 'boolean') {
      return t(value ? 'audit.yes' : 'audit.no');
    }
    const text = [value ?? []]
      .flat()
      .map(element => formatElement(field, element))
      .join(LIST_SEPARATORS[language]);
    return text ? isolateUserText(text) : t('audit.noValue');
  }

  function formatChange({ field, values }: FieldChange): string {
    if (!isLabelledField(field)) {
      return t('audit.otherChange');
    }
    const label = t(`auditFields.${field}`);
    if (values?.previous === true || values?.next === true) {
      return t(values.next ? 'audit.turnedOn' : 'audit.turnedOff', { label });
    }
    return values
      ? t('audit.change', {
          label,
          previous: formatValue(field, values.previous),
          next: formatValue(field, values.next),
        })
      : t('audit.changeWithoutValues', { label });
  }

  if (periodChanges) {
    return (['removed', 'added'] as const).flatMap(kind =>
      periodChanges[kind].map(period =>
        t(`audit.period.${kind}`, {
          period: formatPeriod(period, language, t),
        }),
      ),
    );
  }
  if (changes.length > 0) {
    return [...new Set(changes.map(formatChange))];
  }
  return Object.keys(auditFields)
    .filter(isLabelledField)
    .filter(field => field !== 'reason' && (details[field] ?? null) !== null)
    .map(
      field =>
        `${t(`auditFields.${field}`)}: ${formatValue(field, details[field])}`,
    );
}
