export interface Slide {
  name: string;
  color: string;
  hint: string;
}

export const SLIDES: readonly Slide[] = [
  {
    name: 'White',
    color: '#FFFFFF',
    hint: 'Look for dark dots and yellow patches',
  },
  {
    name: 'Black',
    color: '#000000',
    hint: 'Look for bright dots and glowing edges',
  },
  {name: 'Red', color: '#FF0000', hint: 'Look for dots and lines'},
  {name: 'Green', color: '#00FF00', hint: 'Look for dots and lines'},
  {name: 'Blue', color: '#0000FF', hint: 'Look for dots and lines'},
  {
    name: 'Grey',
    color: '#808080',
    hint: 'Look for the ghost of a keyboard or icons',
  },
];
