/* react-native-web draws Switch as a small Material 2 control with a teal thumb. This gives it a phone's shape and colour. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 15px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin-top: 3px;
  margin-left: 3px !important;
  background-color: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -27px !important;
}
