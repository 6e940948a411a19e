/** A browser tells fingers apart by itself, and is spared gesture-handler's download. */
export { View as GestureRoot } from 'react-native';
