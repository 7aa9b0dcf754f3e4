/** The highlighted row of a drawn screen, and the caption below the drawing. */
export interface ExampleScreen {
  title: string;
  /** Up to about 17 characters each, to fit the drawing. */
  rowTitle: string;
  rowValue: string;
  caption: string;
}
