import {Fragment, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {max} from 'simple-statistics';
import Button from '../../../components/Button';
import {space} from '../../../theme';
import type {Split} from '../../../training/analysis/splits';
import type {Span} from '../../../training/ride/ridingTime';
import type {Shown} from '../Shown';
import SplitRow from './SplitRow';

type Props = Shown & {
  splits: Split[];
  nameOf: (split: Split, index: number) => string;
  under?: (split: Split, index: number) => ReactNode;
  onOpen: (span: Span) => void;
};

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

const SplitList = ({
  splits,
  nameOf,
  under,
  onOpen,
  ...shown
}: Props): ReactElement => {
  const [count, setCount] = useState(FIRST_ROWS);
  const fastestKmh = max(splits.map(({speedKmh}) => speedKmh ?? 0));
  const more = Math.min(MORE_ROWS, splits.length - count);
  return (
    <View style={styles.list}>
      {splits.slice(0, count).map((split, index) => (
        <Fragment key={index}>
          <SplitRow
            {...shown}
            {...{split, fastestKmh}}
            name={nameOf(split, index)}
            onPress={() => onOpen(split)}
          />
          {under?.(split, index)}
        </Fragment>
      ))}
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          look="link"
          onPress={() => setCount(count + more)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({list: {gap: space.xs}});

export default SplitList;
