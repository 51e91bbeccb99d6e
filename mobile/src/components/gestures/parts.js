// All that needs the gesture and animation libraries, which are over a quarter of the app's code. Nothing else may
// import them, or the first screen would wait for them again.
export { PhotoViewer } from "./photo-viewer";
export { DismissibleSheet, LowerableSheet } from "./bottom-sheets";
