/** react-native-maps has no web build, so the drawn map always shows there. */
export function TileMap() {
  return null;
}
