/* What a browser does and a phone does not. */
body {
  background: black;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

input {
  outline: none;
}
