/* react-native-web ignores `thumbColor` on a switch that is on. A phone does not. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
