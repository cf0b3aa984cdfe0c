import { MAX_REPLY_TEMPLATE_COUNT } from '../../../domain/complaints/complaintLimits';
import { buildRefusal, setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const TEXT = 'A crew is on its way.';

function saveTemplate(text) {
  return server.callFunction('officer-roads', 'saveReplyTemplate', { text });
}

async function deleteTemplateAs(uid) {
  const [{ id: templateId }] = await server.readCollection('replyTemplates');
  await server.callFunction(uid, 'deleteReplyTemplate', { templateId });
}

beforeEach(() => saveTemplate(TEXT));

test('saving the same text twice gives one template', async () => {
  await saveTemplate(` ${TEXT} `);

  expect(await server.readCollection('replyTemplates')).toMatchObject([
    { departmentId: 'roads', text: TEXT },
  ]);
});

test("refuses a template beyond the department's limit", async () => {
  for (let index = 1; index < MAX_REPLY_TEMPLATE_COUNT; index += 1) {
    await saveTemplate(`Template ${index}`);
  }

  await expect(saveTemplate('Another template')).rejects.toMatchObject(
    buildRefusal('too-many-templates'),
  );
});

test("an edited template's previous text can be added again", async () => {
  const [{ id: templateId }] = await server.readCollection('replyTemplates');
  await server.callFunction('officer-roads', 'saveReplyTemplate', {
    templateId,
    text: 'Edited',
  });

  await saveTemplate(TEXT);

  expect(await server.readCollection('replyTemplates')).toHaveLength(2);
});

test("another department's officer cannot edit a template", async () => {
  const [{ id: templateId }] = await server.readCollection('replyTemplates');

  const result = server.callFunction('officer-water', 'saveReplyTemplate', {
    templateId,
    text: 'Edited',
  });

  await expect(result).rejects.toMatchObject(buildRefusal('permission-denied'));
});

test('an officer of the department deletes a template', async () => {
  await deleteTemplateAs('officer-roads');

  expect(await server.readCollection('replyTemplates')).toEqual([]);
});

test("another department's officer cannot delete a template", async () => {
  await expect(deleteTemplateAs('officer-water')).rejects.toMatchObject(
    buildRefusal('permission-denied'),
  );
});
