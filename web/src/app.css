@import '../fonts/fonts.css';
@import './laptop/paper.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  /* Pulling a list down must not reload the page. */
  overscroll-behavior-y: none;
  text-size-adjust: 100%;
}

/* A court, seen beside the column in a wide window. */
@media (min-width: 541px) {
  body {
    background:
      radial-gradient(
        circle at 0 50%,
        transparent 236px,
        #fff 237px 243px,
        transparent 244px
      ),
      radial-gradient(
        circle at 100% 50%,
        transparent 236px,
        #fff 237px 243px,
        transparent 244px
      ),
      #e8f0fb;
  }
}

#root {
  display: flex;
}

.launch {
  flex: 1;
  display: grid;
  place-content: center;
  justify-items: center;
  background: #024bab;
  color: #fff;
  font-family: sans-serif;
  text-align: center;
}

/* A covered tab or screen is out of reach of the keyboard and screen readers. */
[data-covered='true'] {
  /* Unlike `inert` or `visibility`, this restyles nothing within, and the layout is kept. */
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  [data-covered='true'] {
    visibility: hidden;
  }
}

[data-long-list] {
  display: block !important;
}

/* Only the text whose Korean words Android keeps whole too. */
[data-whole-words] {
  word-break: keep-all;
}

/* The browser's own thin ring is lost against the ink border that most controls have. */
:where(:focus-visible) {
  outline: 3px solid;
}
