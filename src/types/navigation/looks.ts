export type LooksParamList = {
  LookDetail: { lookId: string };
  Comments: { lookId: string };
  PostComposer: { tryOnJobId?: string; lookId?: string; hashtag?: string } | undefined;
  HashtagFeed: { hashtag: string };
};
