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
