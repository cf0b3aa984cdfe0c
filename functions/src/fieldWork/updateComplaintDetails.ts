import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import type { Correction } from '../../../domain/complaints/complaintEvent';
import { findDistrictId } from '../../../domain/districts/districtBoundary';
import type { updateComplaintDetailsContract } from '../../../domain/fieldWork/contracts';
import { bilingualNameSchema } from '../../../domain/language';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  requireComplaintStaff,
  requireOpenComplaint,
} from '../complaints/complaintAccess';
import { requireCategoryOfDepartment } from '../complaints/requireActiveCategory';
import { parseDocument } from '../database/documents';
import { requireExpectedRevision } from '../database/revisions';
import { loadDistrictBoundaries } from '../districts/districtDocuments';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { requireInsideServiceArea } from '../settings/requireInsideServiceArea';
import { buildUrgencyFields } from '../urgency/buildUrgencyFields';

type Input = CallableInput<typeof updateComplaintDetailsContract>;

interface DetailChange {
  fields: Partial<Complaint>;
  correction: Correction;
}

/** Resolves to null if the category is unchanged. */
async function buildCategoryChange(
  { firestore }: CallerContext,
  transaction: Transaction,
  complaint: Complaint,
  { categoryId }: Input,
): Promise<(DetailChange & { isUrgent: boolean }) | null> {
  if (!categoryId || categoryId === complaint.categoryId) {
    return null;
  }
  const [previousSnapshot, snapshot] = await transaction.getAll(
    firestore.doc(`categories/${complaint.categoryId}`),
    firestore.doc(`categories/${categoryId}`),
  );
  const category = requireCategoryOfDepartment(
    complaint.departmentId,
    snapshot,
  );
  return {
    isUrgent: category.isUrgent,
    fields: { categoryId },
    correction: {
      categoryName: bilingualNameSchema.parse(category),
      ...(previousSnapshot.exists && {
        previousCategoryName: bilingualNameSchema.parse(
          previousSnapshot.data(),
        ),
      }),
    },
  };
}

/** Resolves to null if the pin is unchanged. */
async function buildPinChange(
  context: CallerContext,
  complaint: Complaint,
  input: Input,
): Promise<DetailChange | null> {
  const { lat, lng } = complaint;
  const pin = { lat: input.lat ?? lat, lng: input.lng ?? lng };
  if (pin.lat === lat && pin.lng === lng) {
    return null;
  }
  const [settings, boundaries] = await Promise.all([
    loadPublicSettings(context),
    loadDistrictBoundaries(context),
  ]);
  requireInsideServiceArea(pin, settings);
  return {
    fields: { ...pin, districtId: findDistrictId(boundaries, pin) },
    correction: { previousPin: { lat, lng } },
  };
}

/** As with a transfer, a new category does not postpone the date that the owner was given. */
export async function updateComplaintDetails(
  context: CallerContext,
  input: Input,
): Promise<void> {
  const { firestore, caller } = context;
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(
      getComplaintReference(context, input.complaintId),
    );
    const complaint = parseDocument(complaintSchema, snapshot);
    requireComplaintStaff(complaint, caller);
    const [categoryChange, pinChange] = await Promise.all([
      buildCategoryChange(context, transaction, complaint, input),
      buildPinChange(context, complaint, input),
    ]);
    const isUrgent =
      input.isUrgent ?? (categoryChange?.isUrgent || complaint.isUrgent);
    const isCorrected = categoryChange !== null || pinChange !== null;
    if (!isCorrected && isUrgent === complaint.isUrgent) {
      return;
    }

    requireOpenComplaint(complaint);
    const fields = {
      ...requireExpectedRevision(snapshot, input),
      ...categoryChange?.fields,
      ...pinChange?.fields,
    };
    const urgencyFields = await buildUrgencyFields(
      context,
      { ...complaint, ...fields },
      isUrgent,
    );
    const correction = {
      ...categoryChange?.correction,
      ...pinChange?.correction,
    };
    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { ...fields, ...urgencyFields },
      event: isCorrected
        ? { kind: 'correction', text: null, correction }
        : undefined,
    });
  });
}
