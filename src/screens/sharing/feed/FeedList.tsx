import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Loading from '../../../components/feedback/Loading';
import {space} from '../../../theme';
import OnceDownloaded from '../../account/OnceDownloaded';

type Props<T> = {
  horseIds: string[];
  items: T[] | undefined;
  renderRow: (item: T) => ReactElement;
  empty: ReactElement;
};

const FeedList = <T extends {id: string}>({
  horseIds,
  items,
  renderRow,
  empty,
}: Props<T>): ReactElement =>
  items ? (
    <FlashList
      data={items}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <View style={styles.item}>{renderRow(item)}</View>
      )}
      ListEmptyComponent={
        <View style={styles.item}>
          <OnceDownloaded horseIds={horseIds}>{empty}</OnceDownloaded>
        </View>
      }
      maintainVisibleContentPosition={{disabled: true}}
    />
  ) : (
    <Loading />
  );

const styles = StyleSheet.create({
  item: {paddingHorizontal: space.gutter, paddingVertical: 5},
});

export default FeedList;
