import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../../components/feedback/Banner';
import Screen from '../../../components/Screen';
import type {Importer} from '../../../tasks/transfer/importer';
import type {ImportState} from '../../../tasks/transfer/ImportState';
import type {Destination} from '../../../tasks/transfer/saveFound';
import {space} from '../../../theme';
import type {Horse} from '../../../training/records/horse';
import FileRow from './FileRow';
import {needsAttention, overviewOf} from './fileStatus';
import ImportFooter from './ImportFooter';

type Props = {
  importer: Importer;
  state: ImportState;
  horse: Horse;
  destination: Destination;
  onExplain: (key: number) => void;
  /** Above the files. */
  children: ReactNode;
};

const FileList = ({
  importer,
  state,
  horse,
  destination,
  onExplain,
  children,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const {files, working} = state;
  const listed = working
    ? files
    : [
        ...files.filter(needsAttention),
        ...files.filter(file => !needsAttention(file)),
      ];
  return (
    <Screen
      fixed
      title="Import"
      subtitle={horse.name}
      onBack={navigation.goBack}
      footer={
        <ImportFooter
          importer={importer}
          state={state}
          destination={destination}
        />
      }>
      <FlashList
        key={state.stage}
        tabIndex={0}
        data={listed}
        extraData={state}
        keyExtractor={file => String(file.key)}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <View style={styles.header}>
            {!working && <Banner {...overviewOf(state)} />}
            {children}
          </View>
        }
        renderItem={({item}) => (
          <View role="group" aria-label={item.picked.name} style={styles.file}>
            <FileRow file={item} state={state} onExplain={onExplain} />
          </View>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.s,
  },
  file: {
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.s,
  },
});

export default FileList;
