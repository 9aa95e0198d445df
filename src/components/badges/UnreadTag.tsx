import type {ReactElement} from 'react';
import Tag from './Tag';

const UnreadTag = ({label = 'New'}: {label?: string}): ReactElement => (
  <Tag label={label} tone="green" icon="circle-medium" />
);

export default UnreadTag;
