/* Inter stands in for the phone's system font. */
@font-face {
  font-family: 'Preview Sans';
  font-weight: 100 900;
  src: url('/vendor/inter.woff2');
}
#root *:not(code),
[aria-modal] * {
  font-family: 'Preview Sans', sans-serif !important;
}
/* A phone shows neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
/* A phone's multi-line text input grows with its text. */
textarea {
  field-sizing: content;
}
/* A phone's switch has a white thumb inside its track. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}
div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 14px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin: 2px !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -26px !important;
}
