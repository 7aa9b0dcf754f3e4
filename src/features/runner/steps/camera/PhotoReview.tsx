import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import React, {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {PHOTO_MAGNIFICATION} from '../../../../config/camera';
import {fixedColors, radius} from '../../../../config/designTokens';
import type {CameraPhoto, FocusPoint} from '../../../../services/device/camera';
import {Pill} from '../../../../shared/components/Pill';
import {PointPressable} from '../../../../shared/components/viewfinder/PointPressable';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {useServices} from '../../../../shared/providers/ServicesProvider';

interface PhotoReviewProps {
  photo: CameraPhoto;
}

/** Shows the test photo, and magnifies the point that the user taps. */
export function PhotoReview({photo}: PhotoReviewProps): React.JSX.Element {
  const {fileSystem} = useServices();
  const [isMagnified, setIsMagnified] = useState(false);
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

  function toggleMagnification(point: FocusPoint, center: FocusPoint): void {
    if (!isMagnified) {
      offset.set({x: center.x - point.x, y: center.y - point.y});
    }
    scale.set(withTiming(isMagnified ? 1 : PHOTO_MAGNIFICATION));
    setIsMagnified(!isMagnified);
  }

  return (
    <>
      <PointPressable
        label={`Test photo. Tap to zoom ${isMagnified ? 'out' : 'in'}`}
        onPressAt={toggleMagnification}
        style={styles.card}>
        <Animated.View style={[styles.layer, photoStyle]}>
          <Image
            source={{uri: fileSystem.getFileUri(photo.uri)}}
            // Android otherwise decodes the photo at the size of the view.
            resizeMethod="none"
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </PointPressable>
      <Pill
        style={styles.hint}
        tone="neutral"
        icon={isMagnified ? ZoomOut : ZoomIn}
        label={isMagnified ? 'Tap to zoom out' : 'Tap to zoom in'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 188,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: fixedColors.viewfinder,
  },
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  hint: {alignSelf: 'center'},
});
