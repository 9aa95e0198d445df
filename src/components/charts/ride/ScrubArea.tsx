import {useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';

type Props = {
  onTouch: (x: number) => void;
  onDrag: (fromX: number, toX: number) => void;
};

/** Less than a scroll view needs before it takes a drag. */
const SIDEWAYS_FROM = 4;

/**
 * Reports touches and sideways drags, and leaves upright drags to the page's
 * scroll. The inner view has each touch first and lets go when asked. The outer
 * one takes it once it moves sideways, and then keeps it.
 */
const ScrubArea = ({onTouch, onDrag}: Props): ReactElement => {
  const start = useRef({locationX: 0, pageX: 0, pageY: 0});

  const touch = ({nativeEvent}: GestureResponderEvent): void => {
    const {locationX, pageX, pageY} = nativeEvent;
    start.current = {locationX, pageX, pageY};
    onTouch(locationX);
  };
  const movesSideways = ({nativeEvent}: GestureResponderEvent): boolean =>
    Math.abs(nativeEvent.pageX - start.current.pageX) >
    Math.max(SIDEWAYS_FROM, Math.abs(nativeEvent.pageY - start.current.pageY));
  const drag = ({nativeEvent}: GestureResponderEvent): void => {
    const {locationX, pageX} = start.current;
    onDrag(locationX, locationX + nativeEvent.pageX - pageX);
  };
  // True keeps Android's own scroll view from taking the drag back.
  const beginDrag = (event: GestureResponderEvent): boolean => {
    drag(event);
    return true;
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponderCapture={movesSideways}
      onResponderGrant={beginDrag}
      onResponderMove={drag}
      onResponderRelease={drag}
      onResponderTerminationRequest={() => false}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
      />
    </View>
  );
};

export default ScrubArea;
