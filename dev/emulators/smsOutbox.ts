import { runOwnerQuery, type RestString } from './firestoreRest';

export interface SmsCode {
  phone: string;
  code: string;
}

/** Returns the last code of each phone number, newest first. */
async function listSmsCodes(): Promise<SmsCode[]> {
  const documents = await runOwnerQuery<{ text: RestString }>({
    from: [{ collectionId: 'devSmsOutbox' }],
    orderBy: [{ field: { fieldPath: 'sentAt' }, direction: 'DESCENDING' }],
  });
  return documents.flatMap(({ name, fields }) => {
    const code = fields.text.stringValue.match(/\d{6}/)?.[0];
    return code ? { phone: name.slice(name.lastIndexOf('/') + 1), code } : [];
  });
}

/** `phone` is in E.164 format. */
export async function readSmsCode(phone: string): Promise<string | null> {
  const smsCodes = await listSmsCodes();
  return smsCodes.find(smsCode => smsCode.phone === phone)?.code ?? null;
}

export async function readLatestSmsCode(): Promise<SmsCode | null> {
  const smsCodes = await listSmsCodes();
  return smsCodes[0] ?? null;
}
