import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import React, {useState} from 'react';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import type {GestureResponderEvent, StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {PHOTO_MAGNIFICATION} from '../../../../config/camera';
import {fixedColors, radius, spacing} from '../../../../config/designTokens';
import type {CameraPhoto} from '../../../../services/device/camera';
import {Pill} from '../../../../shared/components/Pill';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {useServices} from '../../../../shared/providers/ServicesProvider';

interface PhotoReviewProps {
  photo: CameraPhoto;
  style: StyleProp<ViewStyle>;
}

/** Shows the test photo, and magnifies the point that the user taps. */
export function PhotoReview({
  photo,
  style,
}: PhotoReviewProps): React.JSX.Element {
  const {fileSystem} = useServices();
  const [isMagnified, setIsMagnified] = useState(false);
  const [size, setSize] = useState({width: 0, height: 0});
  const offset = useSharedValue({x: 0, y: 0});
  const scale = useSharedValue(1);
  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offset.value.x * (scale.value - 1)},
      {translateY: offset.value.y * (scale.value - 1)},
      {scale: scale.value},
    ],
  }));
  useAnnouncement('Photo taken');

  function toggleMagnification({nativeEvent}: GestureResponderEvent): void {
    if (!isMagnified) {
      offset.set({
        x: size.width / 2 - nativeEvent.locationX,
        y: size.height / 2 - nativeEvent.locationY,
      });
    }
    scale.set(withTiming(isMagnified ? 1 : PHOTO_MAGNIFICATION));
    setIsMagnified(!isMagnified);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Test photo. Tap to zoom ${isMagnified ? 'out' : 'in'}`}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onPress={toggleMagnification}
      style={[styles.card, style]}>
      <Animated.View style={[styles.layer, photoStyle]}>
        <Image
          source={{uri: fileSystem.getFileUri(photo.uri)}}
          // Android otherwise decodes the photo at the size of the view.
          resizeMultiplier={PHOTO_MAGNIFICATION}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <View style={[styles.layer, styles.hint]}>
        <Pill
          tone="neutral"
          icon={isMagnified ? ZoomOut : ZoomIn}
          label={isMagnified ? 'Tap to zoom out' : 'Tap to zoom in'}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: fixedColors.viewfinder,
  },
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  hint: {padding: spacing.md},
});
