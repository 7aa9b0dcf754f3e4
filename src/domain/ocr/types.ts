/** An axis-aligned bounding box in the pixels of the upright image. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  frame: Frame;
}
