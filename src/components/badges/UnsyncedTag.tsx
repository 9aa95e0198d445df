import type {ReactElement} from 'react';
import Tag from './Tag';

const UnsyncedTag = (): ReactElement => (
  <Tag label="Not synced" tone="amber" icon="cloud-off-outline" />
);

export default UnsyncedTag;
