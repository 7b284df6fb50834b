// The package's index would also bundle its three other indicators.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}
