import {
  addRecordingSentence,
  getChangesAfterRecordingRemoval,
  removeSentence,
} from '../../../src/stores/drafts/draftDescription';

const TYPED_TEXT = 'It has damaged two tyres this week.';

test('removing a middle sentence leaves no blank line', () => {
  expect(removeSentence('One.\nTwo.\nThree.', 'Two.')).toBe('One.\nThree.');
});

test('a description refers to its recording once, also after a language change', () => {
  const description = addRecordingSentence('', 'ar');

  expect(addRecordingSentence(description, 'en')).toBe(description);
});

test('the recording sentence does not take a description over its limit', () => {
  const description = 'a'.repeat(1990);

  expect(addRecordingSentence(description, 'en')).toBe(description);
});

test('removing a recording keeps the typed text and the step', () => {
  const draft = {
    step: 'attachments',
    description: addRecordingSentence(TYPED_TEXT, 'ar'),
  };

  expect(getChangesAfterRecordingRemoval(draft)).toEqual({
    description: TYPED_TEXT,
  });
});
