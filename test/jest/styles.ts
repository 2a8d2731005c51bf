// Stands in for `src/global.css`, with the styles that `compile-styles.js` made from it.
import { StyleCollection } from "react-native-css/native";
import stylesheet from "../../node_modules/.cache/native-styles.json";

StyleCollection.inject(stylesheet);
