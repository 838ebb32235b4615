/* What lies outside React Native's styles: the page itself and the focus ring. */
:root {
  color-scheme: light dark;
  --canvas: #f2f5f8;
  --ring: #1b2733;
  --ring-gap: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0f161d;
    --ring: #ffffff;
    --ring-gap: #0f161d;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--canvas);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* Two tones show on any ground, and drawn inwards no card can clip them. */
:focus-visible {
  outline: 2px solid var(--ring);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--ring-gap);
}

/* A field shows focus on its frame. */
:is(input, textarea, select):focus-visible {
  outline-color: transparent;
  box-shadow: none;
}
