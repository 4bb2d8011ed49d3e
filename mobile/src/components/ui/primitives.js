// A phone's own views are cheap to draw. See primitives.web.js.
export { View as Box, Text as Words } from 'react-native';
