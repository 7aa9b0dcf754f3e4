import React, {useRef} from 'react';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import type {FocusPoint} from '../../../services/device/camera';

interface PointPressableProps {
  label: string;
  /** `point` is `center` when a screen reader or a keyboard made the press. */
  onPressAt: (point: FocusPoint, center: FocusPoint) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A picture-sized button that reports where it was pressed. */
export function PointPressable({
  label,
  onPressAt,
  style,
  children,
}: PointPressableProps): React.JSX.Element {
  const centerRef = useRef<FocusPoint>({x: 0, y: 0});
  const touchRef = useRef<FocusPoint | null>(null);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onLayout={({nativeEvent: {layout}}) => {
        centerRef.current = {x: layout.width / 2, y: layout.height / 2};
      }}
      onPressIn={({nativeEvent: {locationX: x, locationY: y}}) => {
        touchRef.current = Number.isFinite(x) ? {x, y} : null;
      }}
      onPress={() => {
        onPressAt(touchRef.current ?? centerRef.current, centerRef.current);
        touchRef.current = null;
      }}
      style={style}>
      {children}
    </Pressable>
  );
}
