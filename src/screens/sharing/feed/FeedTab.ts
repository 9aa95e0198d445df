import type {StabledHorse} from '../../../training/premium';

export type FeedTabProps = {
  horseIds: string[];
  horseOf: (horseId: string) => StabledHorse | undefined;
  onOpen: (sessionId: string) => void;
};
