// The browser's own elements, which a list redraws much faster than react-native-svg's wrappers.
export const Svg = 'svg';
export const Path = 'path';
