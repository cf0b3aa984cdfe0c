import { useState } from 'react';
import type {
  DefaultValues,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {
  getRevision,
  type EditPrecondition,
  type RevisionFields,
} from '../../domain/revision';
import { useLocale } from '../i18n/useLocale';
import { createUniqueId } from '../utils/createUniqueId';
import { useValidatedForm } from './useValidatedForm';

/** The error type of a field that both people changed. */
export const EDIT_CONFLICT_ERROR_TYPE = 'editConflict';

export interface EditConflict {
  cause: 'changed' | 'deleted';
  /** Keeps the user's input and continues from the latest version, or as a new document after a deletion. */
  resolveConflict(): void;
}

interface EditForm<Document, Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** The version that the form edits, or null for a new document. */
  baseDocument: Document | null;
  /** The same on every attempt, so that a retry does not create a second document. */
  newDocumentId: string;
  /** Belongs in the input of each save. */
  precondition: EditPrecondition;
  conflict: EditConflict | null;
}

function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * A form for a document that someone else can change meanwhile. `latestDocument` follows
 * the server, and is null for a new or deleted document.
 */
export function useEditForm<
  Document extends RevisionFields,
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  latestDocument: Document | null,
  getFormValues: (document: Document | null) => NoInfer<DefaultValues<Input>>,
): EditForm<Document, Input, Output> {
  const { t } = useLocale();
  const [editId] = useState(createUniqueId);
  const [initialDocument] = useState(latestDocument);
  const [baseDocument, setBaseDocument] = useState(latestDocument);
  const form = useValidatedForm(schema, getFormValues(baseDocument));
  const expectedRevision = baseDocument && getRevision(baseDocument);
  const latestRevision = latestDocument && getRevision(latestDocument);
  // A document that is combined from two sources can get its values after its revision.
  const hasLateValues =
    baseDocument !== initialDocument &&
    !isSameValue(getFormValues(baseDocument), getFormValues(latestDocument));
  const hasConflict =
    (latestRevision !== expectedRevision || hasLateValues) &&
    latestDocument?.lastEditId !== editId;

  function mergeLatestValues(): void {
    const baseValues: FieldValues = getFormValues(baseDocument);
    const latestValues: FieldValues = getFormValues(latestDocument);
    const editedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) =>
        !isSameValue(value, baseValues[name]) &&
        !isSameValue(value, latestValues[name]),
    );
    // An earlier conflict stays marked when a later change leaves its field alone.
    const conflictingNames = editedEntries
      .map(([name]) => name as FieldPath<Input>)
      .filter(
        name =>
          !isSameValue(baseValues[name], latestValues[name]) ||
          form.getFieldState(name).error?.type === EDIT_CONFLICT_ERROR_TYPE,
      );
    form.reset(getFormValues(latestDocument));
    // Directly after a reset, `setValue` would not update the rows of a field array.
    form.reset(
      {
        ...getFormValues(latestDocument),
        ...Object.fromEntries(editedEntries),
      },
      { keepDefaultValues: true },
    );
    for (const name of conflictingNames) {
      form.setError(name, {
        type: EDIT_CONFLICT_ERROR_TYPE,
        message: t('editConflict.fieldChanged'),
      });
    }
  }

  function resolveConflict(): void {
    if (latestDocument) {
      mergeLatestValues();
    }
    setBaseDocument(latestDocument);
  }

  return {
    form,
    baseDocument,
    newDocumentId: editId,
    precondition: { expectedRevision, editId },
    conflict: hasConflict
      ? { cause: latestDocument ? 'changed' : 'deleted', resolveConflict }
      : null,
  };
}
