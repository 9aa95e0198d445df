export type FeedTabProps = {
  horseIds: string[];
  nameOf: (horseId: string) => string | undefined;
  onOpen: (sessionId: string) => void;
};
