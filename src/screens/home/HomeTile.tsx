import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import {space} from '../../theme';

type Props = {onPress: () => void; children: ReactNode};

/** A card for a column, which leads to the screen that tells more. */
const HomeTile = ({onPress, children}: Props): ReactElement => (
  <Touchable onPress={onPress} style={styles.fill}>
    <Card style={[styles.fill, styles.card]}>{children}</Card>
  </Touchable>
);

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs},
});

export default HomeTile;
