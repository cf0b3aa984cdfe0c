import { screen, waitFor } from '@testing-library/react-native';
import { writeComplaint } from '../../fixtures/complaintDocuments';
import { openComplaint } from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const TEXT = 'A crew will inspect it this week.';
const OTHER_TEXT = 'أُدرج العمل في جدول الصيانة.';

function saveTemplate(templateId, text) {
  return server.callFunction('supervisor-roads', 'saveReplyTemplate', {
    templateId,
    text,
  });
}

function waitForTemplateTexts(expectedTexts) {
  return waitFor(async () => {
    const templates = await server.readCollection('replyTemplates');
    expect(templates.map(({ text }) => text).sort()).toEqual(expectedTexts);
  });
}

beforeEach(() => saveTemplate('first', TEXT));

describe('in a reply', () => {
  beforeEach(async () => {
    await writeComplaint(server);
    await openComplaint(await launchApp('officer-roads'));
    await pressControls('Reply');
  });

  test('a template is appended to the typed text', async () => {
    await fillFields({ 'Write a reply': 'Thank you.' });

    await pressControls('Use a template', TEXT);

    expect(await findField('Write a reply')).toHaveProp(
      'value',
      `Thank you.\n${TEXT}`,
    );
  });

  test('the search lists only the matching templates', async () => {
    await saveTemplate('second', OTHER_TEXT);
    await pressControls('Use a template');

    await fillFields({ 'Search templates': 'صيانه' });

    expect(await findControl(OTHER_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(TEXT)).toBeNull();
  });

  test('the typed text can be saved as a template', async () => {
    await fillFields({ 'Write a reply': OTHER_TEXT });

    await pressControls('Save as a template');

    await waitForTemplateTexts([TEXT, OTHER_TEXT]);
  });

  test('a template can be added from the sheet', async () => {
    await pressControls('Use a template', 'New template');
    await fillFields({ 'Template text': OTHER_TEXT });

    await pressControls('Save');

    expect(await findControl(OTHER_TEXT)).toBeOnTheScreen();
  });

  test('a template can be edited from the sheet', async () => {
    await pressControls('Use a template', /^More actions/, 'Edit');
    await fillFields({ 'Template text': OTHER_TEXT });

    await pressControls('Save');

    await waitForTemplateTexts([OTHER_TEXT]);
  });
});

describe('on the templates screen', () => {
  beforeEach(async () => {
    await launchApp('officer-roads');
    await pressControls('More', 'Reply templates');
  });

  test('a template can be deleted', async () => {
    await pressControls(/^More actions/, 'Delete', 'Delete');

    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });

  test('an edit can be saved as new after a colleague deletes the template', async () => {
    await pressControls(TEXT);
    await fillFields({ 'Template text': OTHER_TEXT });
    await server.callFunction('supervisor-roads', 'deleteReplyTemplate', {
      templateId: 'first',
    });

    await pressControls('Continue as new', 'Save');

    await waitForTemplateTexts([OTHER_TEXT]);
  });
});
