from datetime import timedelta

MAX_AVATAR_COUNT = 5
MAX_GARMENT_COUNT = 4
MAX_JOBS_PER_DAY = 20
# Counted from the job's creation, so it includes the time in the queue.
JOB_TIMEOUT = timedelta(seconds=90)
AVATAR_ANALYSIS_TIMEOUT = timedelta(minutes=10)
