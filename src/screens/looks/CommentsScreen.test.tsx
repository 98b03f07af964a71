import { screen } from '@testing-library/react-native';

import type { Comment, Look } from '@/api/generated/api.schemas';
import {
  buildPage,
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
  TEST_USER,
} from '@/testing';
import { buildComment, buildLook } from '@/testing/lookFixtures';

import { CommentsScreen } from './CommentsScreen';

const COMMENTS_PATH = '/looks/look-1/comments';

function renderComments(comments: Comment[], lookFields: Partial<Look> = {}) {
  mockApi.onGet('/looks/look-1').reply(200, buildLook(lookFields));
  mockApi.onGet(COMMENTS_PATH).reply(200, buildPage(comments));
  renderScreen(CommentsScreen, { params: { lookId: 'look-1' } });
}

async function postFirstComment(body: string) {
  renderComments([]);
  await screen.findByText('No comments yet');
  await fillField('Add a comment', body);
  await pressControl('Post comment');
}

test('a comment shows before the server answers', async () => {
  mockApi.onPost(COMMENTS_PATH).reply(() => new Promise(() => undefined));

  await postFirstComment('So good');

  expect(await screen.findByText('So good')).toBeOnTheScreen();
});

test('a failed comment returns to the input', async () => {
  mockApi.onPost(COMMENTS_PATH).networkError();

  await postFirstComment('So good');

  expect(await screen.findByDisplayValue('So good')).toBeOnTheScreen();
  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a retried comment keeps its id', async () => {
  mockApi.onPost(COMMENTS_PATH).networkError();
  await postFirstComment('So good');
  await screen.findByDisplayValue('So good');

  await pressControl('Post comment');

  const [firstBody, secondBody] = listRequestBodies('post', COMMENTS_PATH);
  expect(secondBody).toEqual(firstBody);
});

test('the author edits a comment', async () => {
  mockApi.onPut(`${COMMENTS_PATH}/comment-1`).reply(200, {});
  renderComments([buildComment({ author: TEST_USER })]);

  await pressControl("Options for ines's comment");
  await pressControl('Edit comment');
  await fillField('Edit your comment', 'Lovely boots');
  await pressControl('Save comment');

  await screen.findByLabelText('Add a comment');
  expect(listRequestBodies('put', `${COMMENTS_PATH}/comment-1`)).toEqual([{ body: 'Lovely boots' }]);
});

test("the look's author deletes another user's comment", async () => {
  mockApi.onDelete(`${COMMENTS_PATH}/comment-1`).reply(() => new Promise(() => undefined));
  renderComments([buildComment()], { author: TEST_USER });

  await pressControl("Options for noor's comment");
  await pressControl('Delete comment');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a typed comment outlasts the edit of another', async () => {
  renderComments([buildComment({ author: TEST_USER })]);
  await fillField('Add a comment', 'One more thing');
  await pressControl("Options for ines's comment");
  await pressControl('Edit comment');

  await pressControl('Cancel');

  expect(screen.getByDisplayValue('One more thing')).toBeOnTheScreen();
});

test('leaving a typed comment asks first', async () => {
  renderComments([]);
  await fillField('Add a comment', 'So good');

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('leaving an unchanged edit does not ask', async () => {
  renderComments([buildComment({ author: TEST_USER })]);
  await pressControl("Options for ines's comment");
  await pressControl('Edit comment');

  await pressControl('Back');

  expect(screen.queryByText('Discard changes?')).toBeNull();
});
