export type FeedService = object;
