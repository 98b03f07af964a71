import type { GetFeedPriceBand, GetFeedSort, Occasion } from '@/api/generated/api.schemas';

export const FEED_SORT_LABELS: Record<GetFeedSort, string> = {
  for_you: 'For you',
  trending: 'Trending',
  newest: 'Newest',
  most_tried_on: 'Most tried-on',
};

export const PRICE_BAND_LABELS: Record<GetFeedPriceBand, string> = {
  under_50: 'Under €50',
  from_50_to_100: '€50 to €100',
  from_100_to_200: '€100 to €200',
  over_200: 'Over €200',
};

export const OCCASION_LABELS: Record<Occasion, string> = {
  everyday: 'Everyday',
  work: 'Work',
  weekend: 'Weekend',
  date: 'Date',
  party: 'Party',
  wedding: 'Wedding',
  holiday: 'Holiday',
  workout: 'Workout',
};
