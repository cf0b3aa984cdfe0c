import {
  FieldPath,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import Papa from 'papaparse';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { MAX_EXPORT_ROW_COUNT } from '../../../domain/complaints/complaintLimits';
import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import {
  getLocalisedName,
  type BilingualName,
  type Language,
} from '../../../domain/language';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type {
  ComplaintExportCursor,
  exportComplaintsContract,
} from '../../../domain/officerTools/contracts';
import { RefusalError } from '../../../domain/refusal';
import { getDistrictTerm } from '../../../domain/settings/settings';
import { addAuditEntry } from '../audit/addAuditEntry';
import { parseDocument } from '../database/documents';
import { iteratePages, JOB_PAGE_SIZE } from '../database/processQueryInPages';
import { loadDistricts } from '../districts/districtDocuments';
import { loadPrimaryRefNos } from '../duplicates/loadPrimaryRefNos';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';

type Input = CallableInput<typeof exportComplaintsContract>;
type CsvRow = (string | number | null | undefined)[];
type RefNosById = Map<string | null, string>;

export const COMPLAINT_EXPORT_PAGE_SIZE = 5 * JOB_PAGE_SIZE;

const ROW_SEPARATOR = '\r\n';

/** Without it, Excel reads the file in a legacy code page and garbles Arabic. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate, including the full-width forms of the operators. */
const FORMULA_START = /^[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/;

const COLUMN_TITLES: Record<Language, string[]> = {
  ar: [
    'الرقم المرجعي',
    'الجهة المختصة',
    'التصنيف',
    'موضوع الشكوى',
    'الحالة',
    'عدد المؤيدين',
    'تاريخ التقديم',
    'تاريخ الاستحقاق',
    'تاريخ المعالجة',
    'التقييم',
    'خط العرض',
    'خط الطول',
    'قناة التقديم',
    'عاجلة',
    'مرجع الشكوى الرئيسية',
    'عامة',
  ],
  en: [
    'Reference',
    'Department',
    'Category',
    'Title',
    'Status',
    'Supporters',
    'Submitted',
    'Due',
    'Resolved',
    'Rating',
    'Latitude',
    'Longitude',
    'Channel',
    'Urgent',
    'Primary reference',
    'Public',
  ],
};

const CHANNEL_NAMES: Record<Language, Record<Complaint['channel'], string>> = {
  ar: { app: 'التطبيق', staff: 'موظف', open311: 'Open311', unknown: 'أخرى' },
  en: { app: 'App', staff: 'Staff', open311: 'Open311', unknown: 'Other' },
};

const BOOLEAN_NAMES: Record<Language, Record<`${boolean}`, string>> = {
  ar: { true: 'نعم', false: 'لا' },
  en: { true: 'Yes', false: 'No' },
};

const UNREADABLE_ROW_TITLE: Record<Language, string> = {
  ar: 'تعذّرت قراءة بيانات هذه الشكوى',
  en: 'This complaint could not be read',
};

function queryComplaintsInScope(
  { firestore, caller }: CallerContext,
  { fromDate, toDate }: Input,
  timeZone: string,
): Query {
  const complaints = firestore
    .collection('complaints')
    .where('createdAt', '>=', getLocalDayStart(fromDate, timeZone))
    .where(
      'createdAt',
      '<',
      getLocalDayStart(addDaysToLocalDate(toDate, 1), timeZone),
    );
  return caller.role === 'admin'
    ? complaints
    : complaints.where('departmentId', '==', caller.departmentId);
}

async function requireAllowedRowCount(
  query: Query,
  { fromDate, toDate }: Input,
): Promise<void> {
  const snapshot = await query
    .limit(MAX_EXPORT_ROW_COUNT + 1)
    .count()
    .get();
  if (snapshot.data().count > MAX_EXPORT_ROW_COUNT) {
    throw new RefusalError(
      'export-too-large',
      `fromDate=${fromDate} to toDate=${toDate} exceeds maxRowCount=${MAX_EXPORT_ROW_COUNT}`,
    );
  }
}

function applyCursor(
  query: Query,
  cursor: ComplaintExportCursor | null,
): Query {
  const orderedQuery = query
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId());
  return cursor
    ? orderedQuery.startAfter(
        new Timestamp(cursor.seconds, cursor.nanoseconds),
        cursor.complaintId,
      )
    : orderedQuery;
}

function buildCursor(snapshot: QueryDocumentSnapshot): ComplaintExportCursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('createdAt');
  return { complaintId: snapshot.id, seconds, nanoseconds };
}

function formatRow(row: CsvRow): string {
  return Papa.unparse([row], { quotes: true, escapeFormulae: FORMULA_START });
}

async function loadNames(
  { firestore, caller }: CallerContext,
  collectionId: string,
): Promise<Map<string, string>> {
  const { docs } = await firestore.collection(collectionId).get();
  return new Map(
    docs.map(snapshot => [
      snapshot.id,
      getLocalisedName(snapshot.data() as BilingualName, caller.language),
    ]),
  );
}

export async function exportComplaints(
  context: CallerContext,
  input: Input,
): Promise<CallableResult<typeof exportComplaintsContract>> {
  const { firestore, caller } = context;
  const { fromDate, toDate, page } = input;
  const cursor = page?.cursor ?? null;
  const [settings, districts, departmentNames, categoryNames] =
    await Promise.all([
      loadPublicSettings(context),
      loadDistricts(context),
      loadNames(context, 'departments'),
      loadNames(context, 'categories'),
    ]);
  const { timeZone } = settings;
  const districtNames = new Map(
    districts.map(district => [
      district.id,
      getLocalisedName(district, caller.language),
    ]),
  );
  const districtTitles =
    districts.length > 0 ? [getDistrictTerm(settings, caller.language)] : [];
  const columnTitles = [...COLUMN_TITLES[caller.language], ...districtTitles];
  const query = queryComplaintsInScope(context, input, timeZone);
  if (cursor === null) {
    await requireAllowedRowCount(query, input);
  }

  function buildRow(complaint: Complaint, primaryRefNos: RefNosById): CsvRow {
    return [
      complaint.refNo,
      departmentNames.get(complaint.departmentId),
      categoryNames.get(complaint.categoryId),
      complaint.title,
      COMPLAINT_STATUS_NAMES[caller.language][complaint.status],
      complaint.supportCount,
      formatLocalDate(complaint.createdAt, timeZone),
      complaint.dueLocalDate,
      complaint.resolvedAt && formatLocalDate(complaint.resolvedAt, timeZone),
      complaint.rating,
      complaint.lat,
      complaint.lng,
      CHANNEL_NAMES[caller.language][complaint.channel],
      BOOLEAN_NAMES[caller.language][`${complaint.isUrgent}`],
      primaryRefNos.get(complaint.primaryComplaintId),
      BOOLEAN_NAMES[caller.language][`${isPubliclyVisible(complaint)}`],
      ...districtTitles.map(
        () => complaint.districtId && districtNames.get(complaint.districtId),
      ),
    ];
  }

  /** A malformed complaint keeps a row, so that the export does not omit it silently. */
  function readRow(
    snapshot: QueryDocumentSnapshot,
    primaryRefNos: RefNosById,
  ): CsvRow {
    try {
      return buildRow(parseDocument(complaintSchema, snapshot), primaryRefNos);
    } catch (error) {
      context.logger.logError(error, { path: snapshot.ref.path });
      const cells = [
        String(snapshot.get('refNo') ?? snapshot.id),
        null,
        null,
        UNREADABLE_ROW_TITLE[caller.language],
      ];
      return columnTitles.map((_, index) => cells[index]);
    }
  }

  const rows: CsvRow[] = [];
  let nextCursor: ComplaintExportCursor | null = null;
  for await (const snapshots of iteratePages(applyCursor(query, cursor))) {
    const primaryRefNos = await loadPrimaryRefNos(
      context,
      snapshots.map(snapshot => snapshot.get('primaryComplaintId')),
    );
    rows.push(...snapshots.map(snapshot => readRow(snapshot, primaryRefNos)));
    if (page && rows.length >= COMPLAINT_EXPORT_PAGE_SIZE) {
      nextCursor = buildCursor(snapshots[snapshots.length - 1]);
      break;
    }
  }

  // The caller chooses `cursor`, so a later page with rows is audited too.
  if (cursor === null || rows.length > 0) {
    const batch = firestore.batch();
    addAuditEntry(context, batch, {
      action: 'exported',
      targetType: 'complaintExport',
      targetId: caller.departmentId ?? 'all',
      details: { fromDate, toDate, rowCount: rows.length },
    });
    await batch.commit();
  }

  const header = cursor ? '' : BYTE_ORDER_MARK + formatRow(columnTitles);
  return {
    csv: [header, ...rows.map(formatRow)].join(ROW_SEPARATOR),
    rowCount: rows.length,
    nextCursor,
  };
}
