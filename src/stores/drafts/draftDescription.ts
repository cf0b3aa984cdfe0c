import { COMPLAINT_DESCRIPTION_LENGTH } from '../../../domain/complaints/complaintLimits';
import { submitComplaintContract } from '../../../domain/complaints/contracts';
import type { Language } from '../../../domain/language';
import { countCodePoints } from '../../../domain/text/normalisation';
import type { ComplaintDraft } from './complaintDraft';

/** Not translation keys, because a draft can hold the sentence of either language. */
const RECORDING_SENTENCES: Record<Language, string> = {
  ar: 'وصف المشكلة في التسجيل الصوتي المرسل إلى الجهة المختصة.',
  en: 'The problem is described in a voice recording for the department.',
};

export function appendSentence(description: string, sentence: string): string {
  return `${description.trimEnd()}\n${sentence}`.trimStart();
}

export function removeSentence(description: string, sentence: string): string {
  return description.replace(`${sentence}\n`, '').replace(sentence, '').trim();
}

function findRecordingSentence(description: string): string | undefined {
  return Object.values(RECORDING_SENTENCES).find(sentence =>
    description.includes(sentence),
  );
}

/** Keeps a description that already refers to the recording, or would exceed its maximum length. */
export function addRecordingSentence(
  description: string,
  language: Language,
): string {
  const extended = appendSentence(description, RECORDING_SENTENCES[language]);
  return findRecordingSentence(description) ||
    countCodePoints(extended) > COMPLAINT_DESCRIPTION_LENGTH.max
    ? description
    : extended;
}

/** A description must not refer to a removed recording. Without other text, the draft returns to its owner. */
export function getChangesAfterRecordingRemoval(
  draft: ComplaintDraft,
): Partial<ComplaintDraft> {
  const sentence = findRecordingSentence(draft.description);
  if (!sentence) {
    return {};
  }
  const description = removeSentence(draft.description, sentence);
  const descriptionSchema =
    submitComplaintContract.inputSchema.shape.description;
  if (
    draft.step === 'details' ||
    descriptionSchema.safeParse(description).success
  ) {
    return { description };
  }
  return {
    description,
    step: 'details',
    isQueued: false,
    refusal: { reason: 'recording-removed' },
  };
}
