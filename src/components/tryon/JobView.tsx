import { useState } from 'react';

import type { TryOnJob } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/common';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { isJobInProgress, useCreateTryOnJob } from '@/hooks/tryon/useTryOnJobs';
import errorIllustration from '@assets/illustrations/error.webp';

import { JobProgress } from './JobProgress';
import { JobResult } from './JobResult';

type Props = { job: TryOnJob; onRetried: (newJob: TryOnJob) => void };

/** A job's progress, then its result or the reason why there is none. */
export function JobView({ job, onRetried }: Props) {
  const [wasInProgress] = useState(isJobInProgress(job));
  const startTryOn = useStartTryOn();
  const retry = useCreateTryOnJob();
  const retryJob = () => retry.mutate(job, { onSuccess: onRetried });

  if (isJobInProgress(job)) return <JobProgress job={job} />;
  if (job.resultUrl)
    return (
      <JobResult
        job={job}
        resultUrl={job.resultUrl}
        shouldReveal={wasInProgress}
        isRetrying={retry.isPending}
        onRetry={retryJob}
      />
    );

  const changeAction = { label: 'Change garments', onPress: () => startTryOn([...job.items], job.lookId ?? undefined) };
  const retryAction = { label: 'Retry', isLoading: retry.isPending, onPress: retryJob };
  const actions =
    job.status === 'blocked' ? { action: changeAction } : { action: retryAction, secondaryAction: changeAction };
  return (
    <EmptyState illustration={errorIllustration} title="No try-on this time" message={job.error ?? ''} {...actions} />
  );
}
