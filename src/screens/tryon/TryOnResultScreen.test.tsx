import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TryOnJob } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { lookKeys } from '@/hooks/looks/lookCache';
import { useTryOnSession } from '@/hooks/tryon/useTryOnSession';
import {
  emitSocketEvent,
  fakeServices,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
  setSocketConnected,
} from '@/testing';
import { COAT } from '@/testing/orderFixtures';
import { buildAvatar, DONE_JOB, RUNNING_JOB } from '@/testing/tryOnFixtures';
import type { RootScreenProps } from '@/types/navigation';

import { TryOnResultScreen } from './TryOnResultScreen';

const RESULT_LABEL = 'Try-on result: Wool coat';

function TryOnSession() {
  useTryOnSession();
  return null;
}

function ScreenWithSession(props: RootScreenProps<'TryOnResult'>) {
  return (
    <>
      <TryOnSession />
      <TryOnResultScreen {...props} />
    </>
  );
}

function renderJob(job: TryOnJob) {
  mockApi.onGet('/tryon/job-1').reply(200, job);
  return renderScreen(ScreenWithSession, { params: { jobId: 'job-1' } });
}

afterEach(() => jest.useRealTimers());

describe('progress', () => {
  test('a socket event replaces the progress with the result', async () => {
    renderJob(RUNNING_JOB);
    await screen.findByText('Fitting each piece');

    emitSocketEvent('tryon:update', DONE_JOB);

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  test('a response older than the last event is ignored', async () => {
    jest.useFakeTimers();
    renderJob(RUNNING_JOB);

    emitSocketEvent('tryon:update', DONE_JOB);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  test('polls every 3 seconds while the socket is down', async () => {
    jest.useFakeTimers();
    setSocketConnected(false);
    renderJob(RUNNING_JOB);

    await act(() => jest.advanceTimersByTimeAsync(6500));

    expect(mockApi.history.get.filter(({ url }) => url === '/tryon/job-1')).toHaveLength(3);
  });

  test('a job that finishes off screen is announced', () => {
    renderScreen(TryOnSession);

    emitSocketEvent('tryon:update', DONE_JOB);

    expect(screen.getByText('Your try-on is ready.')).toBeOnTheScreen();
  });

  test('a blocked job shows its reason and offers no retry', async () => {
    renderJob({ ...RUNNING_JOB, status: 'blocked', error: "This image can't be used for try-on." });

    expect(await screen.findByText("This image can't be used for try-on.")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('Retry on a failed job shows the progress of a new one', async () => {
    mockApi.onPost('/tryon').reply(201, { ...RUNNING_JOB, id: 'job-2', stage: 'queued' });
    renderJob({ ...RUNNING_JOB, status: 'failed', error: 'This try-on took too long.' });

    await pressControl('Retry');

    expect(await screen.findByText('Getting ready')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('holding the compare button shows the original photo', async () => {
    renderJob(DONE_JOB);

    fireEvent(await screen.findByRole('button', { name: 'Hold to compare' }), 'pressIn');

    expect(screen.getByText('Original photo')).toBeOnTheScreen();
  });

  test('Save adds the downloaded image to the photo library', async () => {
    renderJob(DONE_JOB);

    await pressControl('Save');

    expect(fakeServices.mediaLibrary.saveImage).toHaveBeenCalledWith('file:///downloads/twirl-try-on.jpg');
  });

  test('Save offers Settings when photo access is denied', async () => {
    fakeServices.mediaLibrary.saveImage.mockResolvedValue('denied');
    renderJob(DONE_JOB);

    await pressControl('Save');
    await pressDialogButton('Open Settings');

    expect(fakeServices.openSettings).toHaveBeenCalled();
  });

  test('Share passes the downloaded image to the share sheet', async () => {
    renderJob(DONE_JOB);

    await pressControl('Share');

    expect(fakeServices.sharing.shareFile).toHaveBeenCalledWith('file:///downloads/twirl-try-on.jpg', 'image/jpeg');
  });

  test('Post opens the composer with the result', async () => {
    const { onNavigate } = renderJob(DONE_JOB);

    await pressControl('Post');

    expect(onNavigate).toHaveBeenCalledWith('PostComposer', { tryOnJobId: 'job-1' });
  });

  test("a result on a friend's avatar cannot be posted", async () => {
    renderJob({ ...DONE_JOB, avatar: buildAvatar({ isSelf: false }) });

    await screen.findByLabelText(RESULT_LABEL);

    expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
  });

  test("buying offers the product's sizes", async () => {
    mockApi.onGet('/products/coat').reply(200, COAT);
    renderJob(DONE_JOB);

    await pressControl('Choose sizes and buy');

    expect(await screen.findByText(COAT.variants[0].size)).toBeOnTheScreen();
  });

  test('a confirmed deletion closes the screen', async () => {
    mockApi.onDelete('/tryon/job-1').reply(204);
    renderJob(DONE_JOB);

    await pressControl('Delete try-on');
    await pressDialogButton('Delete');

    await waitFor(() => expect(screen.queryAllByText('Your try-on').length).toBe(0));
  });
});

test('a result refetches its source look although the look is no longer on screen', async () => {
  const fetchLook = jest.fn(async () => null);
  await queryClient.prefetchQuery({ queryKey: lookKeys.detail('look-1'), queryFn: fetchLook });
  renderJob({ ...RUNNING_JOB, lookId: 'look-1' });
  await screen.findByRole('progressbar', { name: 'Try-on progress' });

  emitSocketEvent('tryon:update', { ...DONE_JOB, lookId: 'look-1' });

  await waitFor(() => expect(fetchLook).toHaveBeenCalledTimes(2));
});
