import {useState} from 'react';
import type {ReactElement} from 'react';
import {Modal, StyleSheet} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {mapColors, space} from '../../theme';
import {
  cameraOn,
  MAX_ZOOM,
  MIN_ZOOM,
  zoomedBy,
} from '../../training/map/camera';
import type {Camera} from '../../training/map/camera';
import MapButton from './MapButton';
import MapGround from './MapGround';
import MapSheet from './MapSheet';
import type {MapContent} from './MapSheet';

type Props = {content: MapContent; onClose: () => void};

/** A saved ride over the whole screen, to drag and zoom. */
const FullMap = ({content, onClose}: Props): ReactElement => {
  const [moved, setMoved] = useState<Camera | null>(null);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Map"
      onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <MapGround style={styles.map}>
            {size => {
              const camera = moved ?? cameraOn(content.outline.box, size);
              return (
                <>
                  <MapSheet
                    {...content}
                    camera={camera}
                    size={size}
                    onMove={setMoved}
                  />
                  <MapButton icon="close" label="Close map" onPress={onClose} />
                  <MapButton
                    icon="plus"
                    label="Zoom in"
                    disabled={camera.zoom >= MAX_ZOOM}
                    onPress={() => setMoved(zoomedBy(camera, 1))}
                  />
                  <MapButton
                    icon="minus"
                    label="Zoom out"
                    disabled={camera.zoom <= MIN_ZOOM}
                    onPress={() => setMoved(zoomedBy(camera, -1))}
                  />
                  <MapButton
                    icon="fit-to-screen-outline"
                    label="Show the whole ride"
                    disabled={!moved}
                    onPress={() => setMoved(null)}
                  />
                </>
              );
            }}
          </MapGround>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: mapColors.land},
  map: {
    flex: 1,
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: space.xs,
    borderRadius: 0,
    boxShadow: 'none',
  },
});

export default FullMap;
