import type { PushMessage } from '../../domain/notifications/notification';
import { runOwnerQuery, type RestString } from './firestoreRest';

interface PushOutboxFields {
  message: {
    mapValue: {
      fields: Record<Exclude<keyof PushMessage, 'isUrgent'>, RestString>;
    };
  };
}

interface PushOutboxEntry {
  id: string;
  message: PushMessage;
}

export async function listPushOutboxEntries(
  token: string,
): Promise<PushOutboxEntry[]> {
  const documents = await runOwnerQuery<PushOutboxFields>({
    from: [{ collectionId: 'devPushOutbox' }],
    where: {
      fieldFilter: {
        field: { fieldPath: 'token' },
        op: 'EQUAL',
        value: { stringValue: token },
      },
    },
  });
  return documents.map(document => {
    const { fields } = document.fields.message.mapValue;
    return {
      id: document.name.slice(document.name.lastIndexOf('/') + 1),
      message: {
        notificationId: fields.notificationId.stringValue,
        userId: fields.userId.stringValue,
        title: fields.title.stringValue,
        body: fields.body.stringValue,
        targetType: fields.targetType.stringValue as PushMessage['targetType'],
        targetId: fields.targetId.stringValue,
        ...('isUrgent' in fields && { isUrgent: true }),
      },
    };
  });
}
